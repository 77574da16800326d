import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { ShotFigure } from '~/components/figure/ShotFigure';
import { type ColorName, colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

const BADGE_SIZE = 88;
const CORNER_BADGE_SIZE = 52;
const FIGURE_HEIGHT = 170;
const ICON_TO_BADGE_RATIO = 0.46;

interface MessageStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** Draws this shot's figure, with the icon at its corner. */
  setup?: StrokeSetup;
  /** Buttons for the next action, unless the screen's footer has them. */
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
  const badgeSize = setup ? CORNER_BADGE_SIZE : BADGE_SIZE;

  return (
    <View style={styles.container}>
      <View style={[styles.picture, setup && styles.figurePicture]}>
        {setup && (
          <ShotFigure
            shotTypeId={setup.shotTypeId}
            hittingHand={setup.hittingHand}
            height={FIGURE_HEIGHT}
          />
        )}
        <View
          style={[
            styles.badge,
            setup && styles.cornerBadge,
            { width: badgeSize, height: badgeSize, borderColor: colors[color] },
          ]}>
          <Icon name={icon} color={color} size={Math.round(badgeSize * ICON_TO_BADGE_RATIO)} />
        </View>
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
  picture: { alignSelf: 'center', marginBottom: spacing.md },
  figurePicture: { width: FIGURE_HEIGHT + 2 * CORNER_BADGE_SIZE },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
