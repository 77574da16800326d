export type VideoImportReason =
  | 'not_video'
  | 'empty'
  | 'corrupt'
  | 'audio_only'
  | 'undecodable'
  | 'too_short'
  | 'storage_full'
  | 'load_timeout'
  | 'unavailable';

/** These say nothing about the file, so another attempt may succeed. */
const TRANSIENT_REASONS: VideoImportReason[] = ['storage_full', 'load_timeout', 'unavailable'];

/** A file that cannot become an analysis. */
export class VideoImportError extends Error {
  readonly reason: VideoImportReason;

  constructor(reason: VideoImportReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'VideoImportError';
    this.reason = reason;
  }
}

/** True when the file itself is at fault, so that no later attempt can succeed. */
export function isUnusableVideoError(error: unknown): boolean {
  return error instanceof VideoImportError && !TRANSIENT_REASONS.includes(error.reason);
}
