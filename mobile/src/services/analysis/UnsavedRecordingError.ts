/** Saving a recording failed for a reason that may pass. The recording is kept for a retry. */
export class UnsavedRecordingError extends Error {
  constructor(
    readonly analysisId: string,
    cause: unknown
  ) {
    super(`Saving the recording of analysis ${analysisId} failed: ${String(cause)}`, { cause });
    this.name = 'UnsavedRecordingError';
  }
}
