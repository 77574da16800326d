import type { StrokeRequest } from '@sideon/core/stroke/types';

import type { AnalysisInputs } from '~/services/analysis/types';

/** The inputs that repeat a stored run, whatever a later failed run has changed. */
export function getRequestInputs(request: StrokeRequest): AnalysisInputs {
  const { setup, window, playerPoint, contactSelection } = request;
  return {
    ...setup,
    trimStartMs: window.startMs,
    trimEndMs: window.endMs,
    playerPoint,
    contactSelection,
  };
}
