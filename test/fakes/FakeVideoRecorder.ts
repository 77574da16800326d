import type { FakeVideoFiles } from './FakeVideoFiles';

import type { Recording, VideoRecorder } from '~/services/camera/types';
import type { SourceVideo } from '~/services/video/types';

/** The recorded video lasts as long as the clock advanced between start and stop. */
export class FakeVideoRecorder implements VideoRecorder {
  /** The latest recording. Stopping it from a test is an interruption by the system. */
  recording: Recording | null = null;

  constructor(private readonly files: FakeVideoFiles) {}

  hasFreeStorage(): boolean {
    return !this.files.isDiskFull;
  }

  startRecording(): Recording {
    const startMs = Date.now();
    let stop = (): void => {};
    const video = new Promise<void>((resolve) => {
      stop = resolve;
    }).then((): SourceVideo => this.files.addCameraVideo({ durationMs: Date.now() - startMs }));
    this.recording = { video, stop };
    return this.recording;
  }
}
