import type { ModelName } from '@sideon/core/pose/inference';
import type { Size, TimeRange } from '@sideon/core/pose/types';

import type { GlContext } from './GlContext';

/** An upright frame. The receiver calls release() once. */
export interface DecodedFrame extends Size {
  /** Last argument of the six-argument texImage2D: { localUri } on a phone. */
  textureSource: object;
  release(): void;
}

/** Decodes a fixed, ascending list of frames. */
export interface FrameReader {
  /** Resolves with the next frame of the list. Calls must not overlap. */
  readNextFrame(): Promise<DecodedFrame>;
  /** Releases the decoder and every frame that was decoded but not read. */
  close(): Promise<void>;
}

export interface OpenedVideo {
  /** Ascending presentation times of the range's frames, at the file's own rate. */
  getFrameTimes(range: TimeRange): Promise<number[]>;
  /** timesMs is a subset of getFrameTimes(). Several readers may be open at once. */
  openReader(timesMs: number[]): FrameReader;
  close(): Promise<void>;
}

/** Frames are scaled down so that neither side exceeds this length in pixels. */
export const MAX_FRAME_SIDE_LENGTH = 1280;

/** Every method rejects with AnalysisError('video_unreadable') when decoding fails. */
export interface FrameDecoder {
  openVideo(videoUri: string): Promise<OpenedVideo>;
}

export type { ModelName };

/** One interpreter on its own thread. */
export interface ModelInstance {
  /**
   * Copies the input before returning and resolves with the outputs in the model's order.
   * The outputs are valid until the next call. Calls must not overlap.
   */
  run(input: Float32Array): Promise<Float32Array[]>;
  dispose(): void;
}

export interface ModelLoader {
  /** Number of instances that can usefully run at the same time. */
  readonly parallelInstanceCount: number;
  /** Loads a new instance, or rejects with AnalysisError('model_unavailable'). */
  loadModel(name: ModelName): Promise<ModelInstance>;
}

export interface GlContextProvider {
  /** Creates a context that has no view. */
  createContext(): Promise<GlContext>;
  destroyContext(gl: GlContext): Promise<void>;
}
