import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon, type IconName } from '~/atoms/Icon';
import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface CalloutProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  /** InlineAction elements. */
  children?: ReactNode;
}

/** A card with an icon, a title, one or two sentences and optional actions. */
export function Callout({ icon, color, title, message, children }: CalloutProps): ReactElement {
  return (
    <Card style={[styles.card, Boolean(children) && styles.withActions]}>
      <Icon name={icon} color={color} size={24} />
      <View style={styles.text}>
        <View accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  withActions: { paddingBottom: spacing.xs },
  text: { flex: 1 },
});
