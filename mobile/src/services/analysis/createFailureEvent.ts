import { AnalysisError, type AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';

import type { AnalysisEvent } from './transitionAnalysis';

import { isDiskFullError } from '~/services/database/isDiskFullError';

/** defaultCode applies to an error that names no cause of its own. */
export function createFailureEvent(error: unknown, defaultCode: AnalysisErrorCode): AnalysisEvent {
  if (error instanceof AnalysisError) {
    return { type: 'runFailed', errorCode: error.code, errorDetails: error.details };
  }
  return { type: 'runFailed', errorCode: isDiskFullError(error) ? 'storage_full' : defaultCode };
}
