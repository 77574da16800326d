import type { PoseFrame } from '@sideon/core/pose/types';
import { useEffect, useState } from 'react';

import { useAppContext } from '~/contexts/AppContext';

/** Each preview frame costs a seek, which competes with extraction for the decoder. */
const PREVIEW_INTERVAL_MS = 600;

/** Samples the frames that a run completes. The last one is the newest. */
export function usePreviewFrames(analysisId: string): PoseFrame[] {
  const { analysisStore } = useAppContext().stores;
  const [frames, setFrames] = useState<PoseFrame[]>([]);

  useEffect(() => {
    let sampledAtMs = -Infinity;
    function sampleFrame(): void {
      const frame = analysisStore.getState().progressById[analysisId]?.latestFrame;
      if (frame && frame.joints.length > 0 && Date.now() - sampledAtMs >= PREVIEW_INTERVAL_MS) {
        sampledAtMs = Date.now();
        setFrames((earlierFrames) => [...earlierFrames, frame]);
      }
    }
    sampleFrame();
    return analysisStore.subscribe(sampleFrame);
  }, [analysisStore, analysisId]);

  return frames;
}
