import type { Region, Size, TimeRange } from './types';

export type ModelName = 'detector' | 'lite' | 'heavy';
export type LandmarkModelName = Exclude<ModelName, 'detector'>;

/** Layout of a model's input: a square of interleaved RGB values from minValue to 1. */
export interface InputFormat {
  sideLength: number;
  minValue: number;
  /** True when the area outside the frame is black, false when it repeats the edge pixels. */
  hasBlackBorder: boolean;
}

export const DETECTOR_INPUT: InputFormat = { sideLength: 224, minValue: -1, hasBlackBorder: true };
export const LANDMARK_INPUT: InputFormat = { sideLength: 256, minValue: 0, hasBlackBorder: false };

/** The buffers are reused, so they are valid only during the call that receives them. */
export interface Tensors {
  input: Float32Array;
  outputs: Float32Array[];
}

/** An upright video frame on which models can run. The receiver calls release() once. */
export interface InferenceFrame extends Size {
  /** Crops the region, runs the model on it and decodes the tensors. Calls may overlap. */
  runModel<Result>(
    modelName: ModelName,
    region: Region,
    decode: (tensors: Tensors) => Result
  ): Promise<Result>;
  release(): void;
}

export interface FrameStream {
  /** Calls must not overlap. */
  readNextFrame(): Promise<InferenceFrame>;
  close(): Promise<void>;
}

/** One video. After a rejection, its owner releases the frames and streams that remain open. */
export interface FrameSource {
  /** Ascending presentation times of the range's frames, at the file's own rate. */
  getFrameTimes(range: TimeRange): Promise<number[]>;
  /** timesMs is an ascending subset of getFrameTimes(). */
  openStream(timesMs: number[]): FrameStream;
}
