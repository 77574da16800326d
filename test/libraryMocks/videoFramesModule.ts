import { Platform } from 'react-native';

import { mockVideos } from './mockVideos';
import type { VideoFramesModule } from '../../mobile/modules/video-frames/getVideoFramesModule';

const decoders: { videoUri: string; release(): void }[] = [];

function assertAndroid(): void {
  if (Platform.OS !== 'android') {
    throw new TypeError('undefined is not a function');
  }
}

const videoFramesModule: VideoFramesModule = {
  async readFrameTimes(videoUri, startMs, endMs) {
    const { frameTimesMs } = mockVideos.getVideo(videoUri);
    // Decode order is not presentation order, and the list exceeds the range.
    const timesMs = frameTimesMs.filter((tMs) => tMs >= startMs - 100 && tMs <= endMs + 100);
    // On iOS a sample that the range trims has the output time startMs.
    const minTimeMs = Platform.OS === 'ios' ? startMs : -Infinity;
    return timesMs.map((tMs) => Math.max(tMs, minTimeMs)).reverse();
  },

  async countIndexedFrames(videoUri) {
    assertAndroid();
    const { content, frameTimesMs, hasSampleTable } = mockVideos.getVideo(videoUri);
    if (content === 'garbage') {
      throw new Error('setDataSource failed: status = 0x80000000');
    }
    return hasSampleTable ? frameTimesMs.length : 0;
  },

  async openDecoder(videoUri) {
    assertAndroid();
    return decoders.push(mockVideos.trackNativeObject({ videoUri })) - 1;
  },

  async saveFrame(decoderId, frameIndex, maxSideLength) {
    const video = mockVideos.getVideo(decoders[decoderId].videoUri);
    if (!video.hasSampleTable) {
      throw new Error(`Invalid frameIndex or numFrames: ${frameIndex}, 1`);
    }
    const tMs = video.frameTimesMs[frameIndex];
    const size = mockVideos.decodeFrame(video, tMs, maxSideLength);
    return { uri: mockVideos.writeImage('VideoFrames', tMs), ...size };
  },

  async closeDecoder(decoderId) {
    decoders[decoderId].release();
  },
};

export function getVideoFramesModule(): VideoFramesModule {
  return videoFramesModule;
}
