import type { ContactSelection, StrokeSetup } from '@sideon/core/stroke/types';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { AnalysisReview } from './useAnalysisReview';
import { type ReviewPlayback, useReviewPlayback } from './useReviewPlayback';
import { useStartAnalysis } from './useStartAnalysis';

import type { AnalysisResult } from '~/services/analysis/types';
import { getRequestInputs } from '~/utils/getRequestInputs';

interface Correction {
  /** The frame that it rests on is the chosen contact frame. */
  playback: ReviewPlayback;
  setup: StrokeSetup;
  setSetup: (setup: StrokeSetup) => void;
  isContactMoved: boolean;
  hasEdits: boolean;
  isSubmitting: boolean;
  submitCorrection: () => void;
}

function getContactSelection(
  { request, stroke }: AnalysisResult,
  tMs: number
): ContactSelection | null {
  if (tMs === stroke.swing.contactMs) {
    return request.contactSelection;
  }
  const isDetectedContact = stroke.detectedSwings.some(({ contactMs }) => contactMs === tMs);
  return { kind: isDetectedContact ? 'swing' : 'frame', tMs };
}

export function useCorrection(review: AnalysisReview, videoUri: string): Correction {
  const { analysis, result } = review;
  const playback = useReviewPlayback(videoUri, review);
  const start = useStartAnalysis(analysis.id);
  const [setup, setSetup] = useState(result.request.setup);
  const isContactMoved = playback.pausedAtMs !== result.stroke.swing.contactMs;

  function submitCorrection(): void {
    const contactSelection = getContactSelection(result, playback.pausedAtMs);
    start.run(getRequestInputs({ ...result.request, setup, contactSelection }));
  }

  return {
    playback,
    setup,
    setSetup,
    isContactMoved,
    hasEdits: isContactMoved || !shallow(setup, result.request.setup),
    isSubmitting: start.isRunning,
    submitCorrection,
  };
}
