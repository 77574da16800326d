import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnalysisStore } from '~/hooks/useStores';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

/** Subscribes to the run's progress itself, so that an update renders nothing else of its row. */
export function ExtractionProgressBar({ analysisId }: { analysisId: string }): ReactElement {
  const percent = useAnalysisStore((state) =>
    Math.round(100 * (state.progressById[analysisId]?.completedFraction ?? 0))
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    marginTop: spacing.xs,
    marginRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
