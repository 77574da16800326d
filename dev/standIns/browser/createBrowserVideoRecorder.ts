import {
  BufferTarget,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { Recording, VideoRecorder } from '~/services/camera/types';
import type { SourceVideo } from '~/services/video/types';

function findPreviewTrack(): MediaStreamVideoTrack {
  for (const { srcObject } of document.querySelectorAll('video')) {
    if (srcObject instanceof MediaStream) {
      return srcObject.getVideoTracks()[0];
    }
  }
  throw new Error('No <video> element shows a camera stream');
}

/** MediaRecorder is not used because its files have no duration and no seek index. */
async function recordUntil(stopRequest: Promise<void>): Promise<SourceVideo> {
  // Lets React attach the stream, which it does in the same commit that reports the camera ready.
  await new Promise(requestAnimationFrame);
  const source = new MediaStreamVideoTrackSource(findPreviewTrack(), {
    codec: 'vp9',
    quality: new Quality('medium'),
  });
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(source);

  await output.start();
  await Promise.race([stopRequest, source.errorPromise]);
  await output.finalize();
  return { uri: URL.createObjectURL(new Blob([target.buffer!], { type: 'video/mp4' })) };
}

function startRecording(): Recording {
  let requestStop: () => void;
  const stopRequest = new Promise<void>((resolve) => {
    requestStop = resolve;
  });
  return { video: recordUntil(stopRequest), stop: () => requestStop() };
}

/** Encodes the stream of expo-camera's preview, which on web cannot record. */
export function createBrowserVideoRecorder(): VideoRecorder {
  // A browser reports a full quota when the file is stored.
  return { hasFreeStorage: () => true, startRecording };
}
