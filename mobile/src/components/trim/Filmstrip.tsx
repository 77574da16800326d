import type { TimeRange } from '@sideon/core/pose/types';
import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useStills } from '~/hooks/useStills';
import { colors } from '~/theme/colors';

const TILE_COUNT = 7;
const TILE_SIDE_LENGTH = 256;

interface FilmstripProps {
  videoUri: string;
  viewport: TimeRange;
}

/** Fills its parent with stills from the middle of equal parts of the viewport. */
export function Filmstrip({ videoUri, viewport }: FilmstripProps): ReactElement {
  const timesMs = useMemo(() => {
    const tileDurationMs = (viewport.endMs - viewport.startMs) / TILE_COUNT;
    return Array.from({ length: TILE_COUNT }, (_, index) =>
      Math.round(viewport.startMs + (index + 0.5) * tileDurationMs)
    );
  }, [viewport]);
  const stills = useStills(videoUri, timesMs, TILE_SIDE_LENGTH);

  return (
    <View aria-hidden testID="filmstrip" style={styles.strip}>
      {timesMs.map((tMs) => {
        const still = stills.find((candidate) => candidate.tMs === tMs);
        return (
          <View key={tMs} style={styles.tile}>
            {still && <Image source={{ uri: still.uri }} style={styles.image} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...StyleSheet.absoluteFill, flexDirection: 'row', gap: 1 },
  tile: { flex: 1, backgroundColor: colors.surfaceSelected },
  image: { flex: 1 },
});
