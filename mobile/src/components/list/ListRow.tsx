import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

export const ROW_PICTURE_SIZE = 72;

interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  picture: ReactNode;
  children: ReactNode;
}

/** A card with a square picture, lines of text and a chevron, which opens another screen. */
export function ListRow({ picture, children, ...pressableProps }: ListRowProps): ReactElement {
  return (
    <Touchable {...pressableProps}>
      <Card style={styles.row}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.text}>{children}</View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  picture: {
    width: ROW_PICTURE_SIZE,
    height: ROW_PICTURE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  text: { flex: 1, marginLeft: spacing.md },
});
