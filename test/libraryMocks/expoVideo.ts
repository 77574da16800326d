import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { type MockVideo, mockVideos } from './mockVideos';

/** expo-modules-core converts seconds to a CMTime with this timescale, which rounds down. */
const IOS_TIMESCALE = 2 ** 31 - 1;

function convertToMilliseconds(seconds: number): number {
  const isRounded = Platform.OS === 'ios';
  return 1000 * (isRounded ? Math.floor(seconds * IOS_TIMESCALE) / IOS_TIMESCALE : seconds);
}

/** iOS takes the frame that contains the time, and Android the nearest one. */
function findFrameTime({ frameTimesMs }: MockVideo, tMs: number): number {
  if (Platform.OS === 'ios') {
    return Math.max(frameTimesMs[0], ...frameTimesMs.filter((frameMs) => frameMs <= tMs));
  }
  return [...frameTimesMs].sort((a, b) => Math.abs(a - tMs) - Math.abs(b - tMs))[0];
}

function findKeyframeTime(video: MockVideo, tMs: number): number {
  return findFrameTime(video, Math.floor(tMs / 1000) * 1000);
}

function describeSource(video: MockVideo) {
  const track = {
    size: video.codedSize,
    mimeType: 'video/hevc',
    isSupported: video.content === 'video',
  };
  return {
    duration: video.durationMs / 1000,
    availableVideoTracks: video.content === 'audio' ? [] : [track],
  };
}

export function createVideoPlayer(uri: string) {
  const video = mockVideos.getVideo(uri);
  const events = new EventEmitter();
  let isLoaded = false;

  void Promise.resolve().then(() => {
    if (video.content === 'garbage') {
      events.emit('statusChange', { status: 'error', error: { message: 'Cannot Open' } });
    } else if (video.content !== 'hanging') {
      isLoaded = true;
      events.emit('sourceLoad', describeSource(video));
    }
  });

  async function generateThumbnailsAsync(seconds: number[], options?: { maxWidth: number }) {
    if (!isLoaded) {
      return [];
    }
    const timesMs = seconds.map(convertToMilliseconds);
    // On iOS, one time at or past the duration makes the whole batch inexact.
    const isExact = Platform.OS !== 'ios' || timesMs.every((tMs) => tMs < video.durationMs);
    if (Platform.OS === 'ios' && isExact && timesMs.some((tMs) => tMs >= video.videoTrackEndMs)) {
      throw new Error('Cannot Open');
    }
    return timesMs
      .map((tMs) => (isExact ? findFrameTime(video, tMs) : findKeyframeTime(video, tMs)))
      .map((tMs) => ({ tMs, ...mockVideos.decodeFrame(video, tMs, options?.maxWidth) }))
      .map((frame) => mockVideos.trackNativeObject(frame));
  }

  return mockVideos.trackNativeObject({
    duration: video.durationMs / 1000,
    addListener: events.addListener.bind(events),
    generateThumbnailsAsync,
  });
}
