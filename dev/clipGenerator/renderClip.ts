import type { Rotation } from 'mediabunny';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listFrameTimes } from './createPoseTrack';
import type * as EncodingPage from './encodingPage';
import type { Scene } from './scene/types';
import { openBrowserModule } from '../harness/openBrowserModule';

const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/clips');
const DEFAULT_FPS = 30;
const BITRATE = 900_000;
const BLUR_EXPOSURE_COUNT = 6;

export interface ClipOptions {
  fps?: number;
  /** Presentation times of a variable frame rate. Overrides `fps`. */
  frameTimesMs?: number[];
  rotation?: Rotation;
  /** Shutter time. The default, 0, gives no motion blur. */
  exposureMs?: number;
}

/** Draws the scene in headless Chromium and writes it to `outputPath` as an H.264 MP4. */
export async function renderClip(
  scene: Scene,
  outputPath: string,
  options: ClipOptions = {}
): Promise<void> {
  const frames = listClipFrames(scene, options);
  const encoder = await openBrowserModule<typeof EncodingPage>(
    path.join(__dirname, 'encodingPage.ts')
  );
  try {
    const base64 = await encoder.call('encodeClip', frames, options.rotation ?? 0, BITRATE);
    await mkdir(path.dirname(outputPath), { recursive: true });
    // An interrupted or concurrent run must not leave a partial file for the cache to trust.
    const partialPath = `${outputPath}.${process.pid}.partial`;
    await writeFile(partialPath, base64, 'base64');
    await rename(partialPath, outputPath);
  } finally {
    await encoder.close();
  }
}

/**
 * Returns the path of the scene's clip under .cache/clips, rendering it on first use. The file
 * name hashes the scene and the options, but not the drawing code.
 */
export async function getCachedClip(
  name: string,
  scene: Scene,
  options: ClipOptions = {}
): Promise<string> {
  const content = JSON.stringify([listClipFrames(scene, options), options.rotation]);
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 8);
  const clipPath = path.join(CACHE_DIRECTORY, `${name}_${hash}.mp4`);
  if (!existsSync(clipPath)) {
    await renderClip(scene, clipPath, options);
  }
  return clipPath;
}

function listClipFrames(scene: Scene, options: ClipOptions): EncodingPage.ClipFrame[] {
  const { fps = DEFAULT_FPS, exposureMs = 0 } = options;
  const frameTimesMs = options.frameTimesMs ?? listFrameTimes(scene.durationMs, fps);
  const exposureCount = exposureMs > 0 ? BLUR_EXPOSURE_COUNT : 1;
  return frameTimesMs.map((tMs, frameIndex) => ({
    tMs,
    durationMs: (frameTimesMs.at(frameIndex + 1) ?? scene.durationMs) - tMs,
    exposures: Array.from({ length: exposureCount }, (_, exposureIndex) =>
      scene.getFrame(tMs + exposureMs * ((exposureIndex + 0.5) / exposureCount - 0.5))
    ),
  }));
}
