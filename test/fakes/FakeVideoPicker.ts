import type { FakeVideoFiles } from './FakeVideoFiles';

import type { VideoImportError } from '~/services/video/VideoImportError';
import type { SourceVideo, VideoMetadata, VideoPicker } from '~/services/video/types';

export class FakeVideoPicker implements VideoPicker {
  /** The picked file's metadata, the error that decoding it gives, or null to cancel. */
  selection: Partial<VideoMetadata> | VideoImportError | null = {};

  constructor(private readonly files: FakeVideoFiles) {}

  async pickVideo(): Promise<SourceVideo | null> {
    return this.selection === null ? null : this.files.addSourceVideo(this.selection);
  }
}
