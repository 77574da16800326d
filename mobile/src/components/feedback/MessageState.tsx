import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { type ColorName, colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

const BADGE_SIZE = 88;

interface MessageStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** Buttons for the next action, unless the screen's footer has them. */
  children?: ReactNode;
}

/** An empty, error, offline or denied state, centred in the space that its parent has left. */
export function MessageState({
  icon,
  color = 'accent',
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { borderColor: colors[color] }]}>
        <Icon name={icon} color={color} size={40} />
      </View>
      <AppText role="heading" variant="subheading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
