import { toRadians } from '@sideon/core/math/geometry';
import {
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
  type Rotation,
} from 'mediabunny';

import { createSceneDrawer } from './drawing/createSceneDrawer';
import { getDrawingContext } from './drawing/drawCapsules';
import type { SceneFrame } from './scene/types';

const KEY_FRAME_INTERVAL_SECONDS = 2;

export interface ClipFrame {
  tMs: number;
  durationMs: number;
  /** Instants within the frame's exposure. Their average has motion blur. */
  exposures: SceneFrame[];
}

/**
 * Draws the frames and returns an H.264 MP4 in base64. As on a phone, the pixels are stored
 * sideways and `rotation` is the metadata that turns them upright.
 */
export async function encodeClip(
  frames: ClipFrame[],
  rotation: Rotation,
  bitrate: number
): Promise<string> {
  const { width, height } = frames[0].exposures[0].camera.frameSize;
  const drawScene = createSceneDrawer({ width, height });
  const canvas =
    rotation % 180 === 0 ? new OffscreenCanvas(width, height) : new OffscreenCanvas(height, width);
  const context = getDrawingContext(canvas);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(-toRadians(rotation));

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate }),
    keyFrameInterval: KEY_FRAME_INTERVAL_SECONDS,
  });
  output.addVideoTrack(source, { rotation });
  await output.start();
  for (const { tMs, durationMs, exposures } of frames) {
    for (const [exposureIndex, exposure] of exposures.entries()) {
      context.globalAlpha = 1 / (exposureIndex + 1);
      context.drawImage(drawScene(exposure), -width / 2, -height / 2);
    }
    await source.add(tMs / 1000, durationMs / 1000);
  }
  await output.finalize();
  return toBase64(target.buffer!);
}

function toBase64(buffer: ArrayBuffer): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([buffer]));
  });
}
