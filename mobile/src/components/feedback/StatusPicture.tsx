import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/atoms/Icon';
import { ShotFigure } from '~/components/figure/ShotFigure';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import { type ColorName, colors } from '~/theme/colors';
import { radii } from '~/theme/layout';

/** The figure is small enough for a raised paddle to stay inside the disc. */
const REGULAR_SIZES = { disc: 216, figure: 160, badge: 64 };
const COMPACT_SIZES = { disc: 148, figure: 110, badge: 48 };

const STANDALONE_BADGE_SIZE = 88;
const ICON_TO_BADGE_RATIO = 0.5;

interface BadgeProps {
  icon: IconName;
  color: ColorName;
  size: number;
}

function Badge({ icon, color, size }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, borderColor: colors[color] }]}>
      <Icon name={icon} color={color} size={size * ICON_TO_BADGE_RATIO} />
    </View>
  );
}

interface StatusPictureProps extends Omit<BadgeProps, 'size'> {
  setup?: StrokeSetup;
}

/** The shot's figure in a disc with the icon on its rim, or without a setup the icon alone. */
export function StatusPicture({ icon, color, setup }: StatusPictureProps): ReactElement {
  const sizes = useIsCompactHeight() ? COMPACT_SIZES : REGULAR_SIZES;

  if (!setup) {
    return <Badge icon={icon} color={color} size={STANDALONE_BADGE_SIZE} />;
  }
  return (
    <View style={[styles.disc, { width: sizes.disc, height: sizes.disc }]}>
      <ShotFigure
        shotTypeId={setup.shotTypeId}
        hittingHand={setup.hittingHand}
        height={sizes.figure}
      />
      <View style={styles.rimPosition}>
        <Badge icon={icon} color={color} size={sizes.badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rimPosition: { position: 'absolute', right: '-10%', bottom: 0 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
});
