export type VideoImportReason =
  | 'not_video'
  | 'empty'
  | 'corrupt'
  | 'audio_only'
  | 'undecodable'
  | 'too_short'
  | 'storage_full'
  | 'unavailable';

/** A file that cannot become an analysis. */
export class VideoImportError extends Error {
  readonly reason: VideoImportReason;

  constructor(reason: VideoImportReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'VideoImportError';
    this.reason = reason;
  }
}
