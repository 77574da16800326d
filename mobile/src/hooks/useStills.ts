import { useEffect, useState } from 'react';

import { useAppContext } from '~/contexts/AppContext';
import type { Still } from '~/services/video/types';
import { logError } from '~/utils/logError';

export interface TimedStill extends Still {
  tMs: number;
}

function releaseStills(stills: Still[]): void {
  stills.forEach((still) => still.release());
}

/**
 * Decodes a still for each of timesMs, which must be memoized, and releases each one when it is
 * replaced or unmounted. The list is empty while the first stills load and when decoding fails.
 */
export function useStills(
  videoUri: string | null,
  timesMs: number[],
  maxSideLength: number
): TimedStill[] {
  const { videoInspector } = useAppContext().services;
  const [stills, setStills] = useState<TimedStill[]>([]);

  useEffect(() => {
    if (videoUri === null || timesMs.length === 0) {
      return;
    }
    let isCurrent = true;
    const ascendingTimesMs = [...new Set(timesMs)].sort((first, second) => first - second);
    videoInspector.createStills(videoUri, ascendingTimesMs, maxSideLength).then(
      (created) => {
        if (isCurrent) {
          setStills(created.map((still, index) => ({ ...still, tMs: ascendingTimesMs[index] })));
        } else {
          releaseStills(created);
        }
      },
      (error: unknown) => logError(`No stills at ${ascendingTimesMs.join(', ')} ms.`, error)
    );
    return () => {
      isCurrent = false;
    };
  }, [videoInspector, videoUri, timesMs, maxSideLength]);

  useEffect(() => () => releaseStills(stills), [stills]);

  return stills;
}
