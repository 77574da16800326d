import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusPicture } from './StatusPicture';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface MessageStateProps {
  /** Without an icon there is no picture. */
  icon?: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** Adds this shot's figure to the picture. */
  setup?: StrokeSetup;
  /** Follows the message: a diagram, or the next action of a screen without a footer. */
  children?: ReactNode;
}

/** An empty, error, offline or denied state, centred in the space that its parent has left. */
export function MessageState({
  icon,
  color = 'accent',
  title,
  message,
  setup,
  children,
}: MessageStateProps): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {icon && (
        <View style={styles.picture}>
          <StatusPicture icon={icon} color={color} setup={setup} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText variant={isCompact ? 'body' : 'bodyLarge'} color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  compactContainer: { gap: spacing.md, paddingVertical: 0 },
  picture: { alignSelf: 'center' },
  text: { gap: spacing.sm },
});
