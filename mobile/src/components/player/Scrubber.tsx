import type { TimeRange } from '@sideon/core/pose/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Adjustable } from './Adjustable';

import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { ReviewPlayback } from '~/hooks/useReviewPlayback';
import { colors } from '~/theme/colors';
import { GLOW_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from '~/theme/layout';
import { createDragGesture } from '~/utils/timeline/createDragGesture';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
const MARKER_WIDTH = 3;

/** The track is inset, so that the thumb can be grabbed at either end. */
const TRACK_INSET = spacing.edge;

interface ScrubberProps {
  playback: ReviewPlayback;
  range: TimeRange;
  markerTimesMs: number[];
  /** The paused position in words, for screen readers. */
  valueText: string;
}

export function Scrubber({
  playback,
  range,
  markerTimesMs,
  valueText,
}: ScrubberProps): ReactElement {
  const { positionMs, getStepTime } = playback;
  const { scrub, seek } = playback.controls;
  const [{ width }, handleLayout] = useLayoutSize();
  const trackWidth = Math.max(0, width - 2 * TRACK_INSET);
  const timesMs = [range.startMs, range.endMs];

  // The thumb follows the finger at once, while the video follows through the JavaScript thread.
  const dragTimeMs = useSharedValue<number | null>(null);
  const thumbX = useDerivedValue(() =>
    interpolate(dragTimeMs.get() ?? positionMs.get(), timesMs, [0, trackWidth], 'clamp')
  );
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() - trackWidth }],
  }));

  function finishDrag(tMs: number): void {
    seek(tMs);
    dragTimeMs.set(null);
  }

  const gesture = createDragGesture({
    testId: 'scrubber',
    onMove: (x) => {
      'worklet';
      const tMs = interpolate(x - TRACK_INSET, [0, trackWidth], timesMs, 'clamp');
      dragTimeMs.set(tMs);
      scheduleOnRN(scrub, tMs);
    },
    onRelease: () => {
      'worklet';
      scheduleOnRN(finishDrag, dragTimeMs.get() ?? positionMs.get());
    },
  });

  return (
    <Adjustable
      label="Video position"
      valueText={valueText}
      onAdjust={(direction) => seek(getStepTime(direction))}
      onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          {markerTimesMs.map((tMs, index) => (
            <View
              key={index}
              style={[styles.marker, { marginLeft: interpolate(tMs, timesMs, [0, trackWidth]) }]}
            />
          ))}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: TRACK_INSET,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    left: TRACK_INSET - MARKER_WIDTH / 2,
    width: MARKER_WIDTH,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  thumb: {
    position: 'absolute',
    left: TRACK_INSET - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: GLOW_SHADOW,
  },
});
