import { VideoFrameSource } from './VideoFrameSource';
import { runWhenActive, throwIfAborted } from './cancellation';
import type { AppServices } from '../AppServices';

export type PoseServices = Pick<
  AppServices,
  'appLifecycle' | 'frameDecoder' | 'glContextProvider' | 'modelLoader'
>;

/** Opens a video for inference, runs task, and releases everything however the task ends. */
export async function withFrameSource<Result>(
  { appLifecycle, frameDecoder, glContextProvider, modelLoader }: PoseServices,
  videoUri: string,
  signal: AbortSignal,
  task: (source: VideoFrameSource) => Promise<Result>
): Promise<Result> {
  const video = await frameDecoder.openVideo(videoUri);
  try {
    const gl = await runWhenActive(appLifecycle, signal, () => glContextProvider.createContext());
    const source = new VideoFrameSource({ video, gl, modelLoader, appLifecycle });
    const abortSource = (): void => source.abort();
    signal.addEventListener('abort', abortSource);
    try {
      throwIfAborted(signal);
      return await task(source);
    } finally {
      signal.removeEventListener('abort', abortSource);
      await source.close().finally(() => glContextProvider.destroyContext(gl));
    }
  } finally {
    await video.close();
  }
}
