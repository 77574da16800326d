import type { PoseTrack } from '@sideon/core/pose/types';
import { useCallback } from 'react';

import { type AsyncValue, useAsyncValue } from './useAsyncValue';
import { useAnalysisStore } from './useStores';

import { useAppContext } from '~/contexts/AppContext';
import type { Analysis, AnalysisResult } from '~/services/analysis/types';

/** Everything needed to show one result of an analysis. */
export interface AnalysisReview {
  analysis: Analysis;
  result: AnalysisResult;
  track: PoseTrack;
  /** Null when the video file is missing. */
  videoUri: string | null;
  /** True when a report exists and a later run is still without one. */
  hasEarlierReport: boolean;
}

export interface ReviewLoad extends Pick<AsyncValue<unknown>, 'status' | 'retryLoad'> {
  /** Null until status is 'ready', and when no run has produced a result. */
  review: AnalysisReview | null;
}

/** Loads the newest result, or with isReportPreferred the newest one that has a report. */
export function useAnalysisReview(analysis: Analysis, isReportPreferred = false): ReviewLoad {
  const { videoStorage } = useAppContext().services;
  const loadResults = useAnalysisStore((state) => state.loadResults);
  const loadTrack = useAnalysisStore((state) => state.loadTrack);

  const loadReview = useCallback(async () => {
    const { completed, pending } = await loadResults(analysis.id);
    const result = isReportPreferred ? (completed ?? pending) : (pending ?? completed);
    if (result === null) {
      return null;
    }
    const [track, videoUri] = await Promise.all([
      loadTrack(result.id),
      videoStorage.resolveUri(analysis.videoPath),
    ]);
    const hasEarlierReport = completed !== null && pending !== null;
    return { analysis, result, track, videoUri, hasEarlierReport };
  }, [analysis, isReportPreferred, loadResults, loadTrack, videoStorage]);

  const reviewLoad = useAsyncValue(loadReview);
  const review = reviewLoad.status === 'ready' ? reviewLoad.value : null;
  return { status: reviewLoad.status, retryLoad: reviewLoad.retryLoad, review };
}
