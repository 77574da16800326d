import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShotFigure } from '~/components/figure/ShotFigure';
import { CourtMap } from '~/components/setup/CourtMap';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii, spacing } from '~/theme/layout';

const EXAMPLE_SETUP: StrokeSetup = {
  shotTypeId: 'forehand_drive',
  angle: 'side',
  hittingHand: 'right',
  isTwoHanded: false,
};

/** Where the phone goes and, if there is room, what it then sees. */
export function FilmingIllustration(): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <>
      <CourtMap setup={EXAMPLE_SETUP} />
      {!isCompact && (
        <View style={styles.phone}>
          <View style={styles.speaker} />
          <View style={styles.viewfinder}>
            <ShotFigure shotTypeId={EXAMPLE_SETUP.shotTypeId} height={112} />
          </View>
          <View style={styles.shutter} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phone: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: 270,
    padding: spacing.sm,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: GLOW_SHADOW,
  },
  speaker: { width: 6, height: 32, borderRadius: radii.pill, backgroundColor: colors.border },
  viewfinder: { flex: 1, paddingLeft: spacing.lg },
  shutter: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.danger,
  },
});
