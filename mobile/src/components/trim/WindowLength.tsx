import type { TimeRange } from '@sideon/core/pose/types';
import { MAX_WINDOW_MS } from '@sideon/core/stroke/types';
import { type ReactElement, useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '~/atoms/AppText';
import { formatSeconds } from '~/utils/text/formatDuration';

/** The label's resolution. */
const STEP_MS = 100;

interface WindowLengthProps {
  initialWindow: TimeRange;
  liveWindow: SharedValue<TimeRange>;
}

/** A component of its own, so that a drag renders only this label and only when it changes. */
export function WindowLength({ initialWindow, liveWindow }: WindowLengthProps): ReactElement {
  const [lengthMs, setLengthMs] = useState(initialWindow.endMs - initialWindow.startMs);

  useAnimatedReaction(
    () => Math.round((liveWindow.get().endMs - liveWindow.get().startMs) / STEP_MS) * STEP_MS,
    (roundedMs, previousMs) => {
      if (previousMs !== null && roundedMs !== previousMs) {
        scheduleOnRN(setLengthMs, roundedMs);
      }
    }
  );

  return (
    <AppText variant="bodyStrong" color="accent">
      {formatSeconds(lengthMs)}
      {lengthMs === MAX_WINDOW_MS && ' max'}
    </AppText>
  );
}
