import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Filmstrip } from './Filmstrip';

import { Adjustable } from '~/components/player/Adjustable';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { Trim } from '~/hooks/useTrim';
import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii, spacing } from '~/theme/layout';
import { formatSeconds } from '~/utils/text/formatDuration';
import { createDragGesture } from '~/utils/timeline/createDragGesture';
import { getTouchedPart, moveTrimPart } from '~/utils/timeline/trimWindow';

const STRIP_HEIGHT = 64;
const HANDLE_WIDTH = 16;
const FRAME_BORDER_WIDTH = 3;

/** With a third as much reach inward, a handle's touch target is 48 points wide. */
const HANDLE_REACH = 36;

/** Keeps the handles clear of Android's back gesture at the edges of the screen. */
const STRIP_INSET = spacing.edge + HANDLE_WIDTH;

interface TrimHandlesProps {
  trim: Trim;
  videoUri: string;
}

/** The filmstrip with the window's two handles. A drag elsewhere on it moves the whole window. */
export function TrimHandles({ trim, videoUri }: TrimHandlesProps): ReactElement {
  const { committedWindow, liveWindow, viewport, commitWindow, adjustPart } = trim;
  const { positionMs } = trim.playback;
  const { scrub } = trim.playback.controls;
  const [{ width: stripWidth }, handleLayout] = useLayoutSize();
  const viewportTimesMs = [viewport.startMs, viewport.endMs];
  const msPerPoint = (viewport.endMs - viewport.startMs) / stripWidth;

  function getX(tMs: number): number {
    'worklet';
    return interpolate(tMs, viewportTimesMs, [0, stripWidth], 'clamp');
  }

  const startX = useDerivedValue(() => getX(liveWindow.get().startMs));
  const endX = useDerivedValue(() => getX(liveWindow.get().endMs));
  const leftShadeStyle = useAnimatedStyle(() => ({ left: 0, width: startX.get() }));
  const rightShadeStyle = useAnimatedStyle(() => ({ right: 0, width: stripWidth - endX.get() }));
  const frameStyle = useAnimatedStyle(() => ({
    left: startX.get() - HANDLE_WIDTH,
    width: endX.get() - startX.get() + 2 * HANDLE_WIDTH,
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getX(positionMs.get()) }],
  }));

  const gesture = createDragGesture({
    testId: 'trim-handles',
    onMove: (x, touchStartX) => {
      'worklet';
      const touchMs = viewport.startMs + (touchStartX - STRIP_INSET) * msPerPoint;
      const part = getTouchedPart(committedWindow, touchMs, HANDLE_REACH * msPerPoint);
      const moved = moveTrimPart(committedWindow, part, (x - touchStartX) * msPerPoint, viewport);
      liveWindow.set(moved);
      scheduleOnRN(scrub, part === 'end' ? moved.endMs : moved.startMs);
    },
    onRelease: () => {
      'worklet';
      scheduleOnRN(commitWindow, liveWindow.get());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View onLayout={handleLayout} style={styles.strip}>
          <View style={styles.pictures}>
            <Filmstrip videoUri={videoUri} viewport={viewport} />
            <Animated.View style={[styles.shade, leftShadeStyle]} />
            <Animated.View style={[styles.shade, rightShadeStyle]} />
          </View>
          <Animated.View style={[styles.playhead, playheadStyle]} />
          <Animated.View style={[styles.frame, frameStyle]}>
            {(['start', 'end'] as const).map((part) => (
              <Adjustable
                key={part}
                label={`Shot ${part}`}
                valueText={formatSeconds(committedWindow[`${part}Ms`])}
                onAdjust={(direction) => adjustPart(part, direction)}
                style={styles.handle}>
                <View style={styles.grip} />
              </Adjustable>
            ))}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: STRIP_INSET },
  strip: { height: STRIP_HEIGHT },
  pictures: { flex: 1, overflow: 'hidden', borderRadius: spacing.xs },
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    opacity: 0.65,
    backgroundColor: colors.background,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1.5,
    width: 3,
    backgroundColor: colors.text,
  },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.accent,
    borderRadius: spacing.sm,
    boxShadow: GLOW_SHADOW,
  },
  handle: {
    // The overlap with the border hides the seam that antialiasing leaves between the two.
    margin: -1,
    width: HANDLE_WIDTH - FRAME_BORDER_WIDTH + 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  grip: { width: 3, height: 20, borderRadius: radii.pill, backgroundColor: colors.background },
});
