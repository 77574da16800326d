import { type SourceLoadEventPayload, type VideoPlayer, createVideoPlayer } from 'expo-video';
import pTimeout from 'p-timeout';

const LOAD_TIMEOUT_MS = 15_000;

export interface LoadedVideoPlayer {
  /** The caller releases it. */
  player: VideoPlayer;
  source: SourceLoadEventPayload;
}

function waitForSource(player: VideoPlayer): Promise<SourceLoadEventPayload> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', resolve);
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') {
        reject(new Error(`The video failed to load: ${error?.message}`));
      }
    });
  });
}

/** A player for generateThumbnailsAsync, which on iOS returns [] until the source has loaded. */
export async function loadVideoPlayer(videoUri: string): Promise<LoadedVideoPlayer> {
  const player = createVideoPlayer(videoUri);
  try {
    const source = await pTimeout(waitForSource(player), LOAD_TIMEOUT_MS);
    return { player, source };
  } catch (error) {
    player.release();
    throw error;
  }
}
