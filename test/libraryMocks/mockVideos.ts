import type { Size } from '@sideon/core/pose/types';

import { disk } from './expoFileSystem';

export interface MockVideo {
  /** Presentation times. */
  frameTimesMs: number[];
  durationMs: number;
  /** Below durationMs when the audio track outlasts the video track. */
  videoTrackEndMs: number;
  /** As stored, before the rotation is applied. */
  codedSize: Size;
  rotation: 0 | 90;
  /** 'hanging' never reports a result. */
  content: 'video' | 'audio' | 'garbage' | 'unsupported_codec' | 'hanging';
  /** Frames from this time on are missing, as in a truncated file. */
  readableUntilMs: number;
  /** False for WebM and fragmented MP4. */
  hasSampleTable: boolean;
}

/** The state that the mocks of the video libraries share. */
class MockVideos {
  readonly videosByUri = new Map<string, MockVideo>();
  /** The time of the frame that each image file shows. */
  readonly frameTimesByUri = new Map<string, number>();
  /** Players, thumbnails, images and decoders that have not been released. */
  readonly nativeObjects = new Set<object>();
  /** While true, decoding fails as it does in the background on iOS. */
  isDecoderInvalidated = false;

  reset(): void {
    this.videosByUri.clear();
    this.frameTimesByUri.clear();
    this.nativeObjects.clear();
    this.isDecoderInvalidated = false;
  }

  /** By default 2 s of 1080p at 25 frames a second. Returns the file's URI. */
  addVideo(changes: Partial<MockVideo> = {}): string {
    const uri = disk.writeFile(`file:///videos/${this.videosByUri.size}.mp4`);
    this.videosByUri.set(uri, {
      frameTimesMs: Array.from({ length: 50 }, (_, index) => index * 40),
      durationMs: 2_000,
      videoTrackEndMs: 2_000,
      codedSize: { width: 1920, height: 1080 },
      rotation: 0,
      content: 'video',
      readableUntilMs: Infinity,
      hasSampleTable: true,
      ...changes,
    });
    return uri;
  }

  getVideo(uri: string): MockVideo {
    return this.videosByUri.get(uri)!;
  }

  /** Returns the upright size of a frame, or throws where a decoder would. */
  decodeFrame(video: MockVideo, tMs: number, maxSideLength = Infinity): Size {
    if (this.isDecoderInvalidated || video.content !== 'video' || tMs >= video.readableUntilMs) {
      throw new Error(`Cannot decode the frame at ${tMs} ms`);
    }
    const { width, height } = video.codedSize;
    const scale = Math.min(1, maxSideLength / Math.max(width, height));
    return video.rotation === 90
      ? { width: height * scale, height: width * scale }
      : { width: width * scale, height: height * scale };
  }

  writeImage(directoryName: string, tMs: number): string {
    const uri = disk.writeCacheFile(`${directoryName}/${this.frameTimesByUri.size}.jpg`);
    this.frameTimesByUri.set(uri, tMs);
    return uri;
  }

  trackNativeObject<Fields extends object>(fields: Fields): Fields & { release(): void } {
    const nativeObject = { ...fields, release: () => this.nativeObjects.delete(nativeObject) };
    this.nativeObjects.add(nativeObject);
    return nativeObject;
  }
}

export const mockVideos = new MockVideos();
