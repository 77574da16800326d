import type { SetupMismatch } from './types';
import type { PlayerCandidates } from '../pose/types';

export const ANALYSIS_ERROR_CODES = [
  'no_person',
  'multiple_players',
  'no_swing',
  'setup_mismatch',
  'insufficient_visibility',
  'video_unreadable',
  'video_too_short',
  'video_missing',
  'storage_full',
  'model_unavailable',
  'extraction_interrupted',
  'writer_unavailable',
  'writer_rejected',
  'report_invalid',
] as const;
export type AnalysisErrorCode = (typeof ANALYSIS_ERROR_CODES)[number];

/** Data that the error's next action needs. It is JSON-serializable. */
export interface AnalysisErrorDetails {
  /** Set for multiple_players. */
  playerCandidates?: PlayerCandidates;
  /** Set for setup_mismatch. */
  setupMismatch?: SetupMismatch;
}

/** A failure that ends an analysis with a stored errorCode. */
export class AnalysisError extends Error {
  readonly code: AnalysisErrorCode;
  readonly details: AnalysisErrorDetails;

  constructor(
    code: AnalysisErrorCode,
    message: string,
    options: { details?: AnalysisErrorDetails; cause?: unknown } = {}
  ) {
    super(message, { cause: options.cause });
    this.name = 'AnalysisError';
    this.code = code;
    this.details = options.details ?? {};
  }
}
