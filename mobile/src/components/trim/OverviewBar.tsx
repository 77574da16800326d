import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '~/atoms/AppText';
import { Adjustable } from '~/components/player/Adjustable';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { Trim } from '~/hooks/useTrim';
import { colors } from '~/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '~/theme/layout';
import { formatClockTime } from '~/utils/text/formatDuration';
import { createDragGesture } from '~/utils/timeline/createDragGesture';
import { centerRange } from '~/utils/timeline/trimWindow';

/** The whole recording. A tap or a drag centres the window there. */
export function OverviewBar({ trim }: { trim: Trim }): ReactElement {
  const { committedWindow, liveWindow, durationMs, commitWindow, adjustPart } = trim;
  const { scrub } = trim.playback.controls;
  const [{ width }, handleLayout] = useLayoutSize();

  const windowStyle = useAnimatedStyle(() => {
    const { startMs, endMs } = liveWindow.get();
    return {
      left: (startMs / durationMs) * width,
      width: ((endMs - startMs) / durationMs) * width,
    };
  });

  const gesture = createDragGesture({
    testId: 'overview-bar',
    onMove: (x) => {
      'worklet';
      const tMs = (x / width) * durationMs;
      const moved = centerRange(committedWindow, tMs, { startMs: 0, endMs: durationMs });
      liveWindow.set(moved);
      scheduleOnRN(scrub, (moved.startMs + moved.endMs) / 2);
    },
    onRelease: () => {
      'worklet';
      scheduleOnRN(commitWindow, liveWindow.get());
    },
  });

  return (
    <Adjustable
      label="Position in the whole recording"
      valueText={`${formatClockTime(committedWindow.startMs)} to ${formatClockTime(committedWindow.endMs)}`}
      onAdjust={(direction) => adjustPart('window', direction)}
      onLayout={handleLayout}
      style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.track}>
            <Animated.View style={[styles.window, windowStyle]} />
          </View>
          <View style={styles.labels}>
            {[formatClockTime(0), 'Whole recording', formatClockTime(durationMs)].map((label) => (
              <AppText key={label} variant="caption" color="textMuted">
                {label}
              </AppText>
            ))}
          </View>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.edge },
  touchArea: { minHeight: MIN_TOUCH_SIZE, gap: spacing.sm, paddingTop: spacing.lg },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  window: {
    position: 'absolute',
    minWidth: 12,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
