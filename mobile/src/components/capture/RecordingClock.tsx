import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';
import { formatClockTime } from '~/utils/text/formatDuration';

/** Shorter than a second, so that timer drift never skips a digit. */
const REFRESH_INTERVAL_MS = 250;

export function RecordingClock({ startedAt }: { startedAt: number }): ReactElement {
  const [elapsedText, setElapsedText] = useState(formatClockTime(0));

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedText(formatClockTime(Date.now() - startedAt)),
      REFRESH_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [startedAt]);

  return (
    <View accessible role="timer" aria-label={`Recording, ${elapsedText}`} style={styles.clock}>
      <View style={styles.dot} />
      <AppText variant="displayLabel" color="danger">
        Rec
      </AppText>
      <AppText variant="subheading" isCentered style={styles.time}>
        {elapsedText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.danger },
  // The digits differ in width, which would make the clock jitter.
  time: { minWidth: 48 },
});
