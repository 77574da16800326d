import { AnalysisError, type AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';

/** Returns the code of a failure that the clip caused. Any other error is thrown again. */
export function getClipErrorCode(error: unknown): AnalysisErrorCode {
  if (error instanceof AnalysisError && error.code !== 'model_unavailable') {
    return error.code;
  }
  throw error;
}
