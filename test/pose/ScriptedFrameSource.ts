import type {
  FrameSource,
  FrameStream,
  InferenceFrame,
  ModelName,
} from '@sideon/core/pose/inference';
import type { PoseTrack, TimeRange } from '@sideon/core/pose/types';

import { runScriptedDetector, runScriptedLandmarks, type ScriptedPerson } from './scriptedModels';

export const FRAME_SIZE = { width: 1280, height: 720 };
export const COLORS = {
  red: [0.8, 0.1, 0.1],
  blue: [0.1, 0.2, 0.8],
  white: [0.95, 0.95, 0.95],
  shadedWhite: [0.5, 0.55, 0.65],
};

export function createPerson(overrides: Partial<ScriptedPerson> = {}): ScriptedPerson {
  return { x: 400, y: 360, height: 450, color: COLORS.red, ...overrides };
}

/** Returns each frame's hip position in whole pixels, or null where the player is missing. */
export function listHipPositions({ frames }: PoseTrack): (number | null)[] {
  return frames.map(({ region }) => region && Math.round(region.centerX));
}

interface Options {
  frameCount?: number;
  fps?: number;
  /** Number of event loop turns that an inference takes. */
  getLatency?: () => number;
}

/** A video whose models report the people that a script places in each frame, nearest first. */
export class ScriptedFrameSource implements FrameSource {
  readonly window: TimeRange;
  readonly inferences: { modelName: ModelName; frameIndex: number }[] = [];
  openFrameCount = 0;
  maxOpenFrameCount = 0;
  private readonly timesMs: number[];
  private readonly getLatency: () => number;

  constructor(
    private readonly getPeople: (frameIndex: number) => ScriptedPerson[],
    { frameCount = 60, fps = 30, getLatency = () => 0 }: Options = {}
  ) {
    this.timesMs = Array.from({ length: frameCount }, (_, index) => (index * 1000) / fps);
    this.window = { startMs: 0, endMs: (frameCount * 1000) / fps };
    this.getLatency = getLatency;
  }

  listInferredFrames(modelName: ModelName): number[] {
    const inferences = this.inferences.filter((inference) => inference.modelName === modelName);
    return [...new Set(inferences.map(({ frameIndex }) => frameIndex))].sort((a, b) => a - b);
  }

  async getFrameTimes({ startMs, endMs }: TimeRange): Promise<number[]> {
    return this.timesMs.filter((timeMs) => timeMs >= startMs && timeMs < endMs);
  }

  openStream(timesMs: number[]): FrameStream {
    const frameIndices = timesMs.map((timeMs) => this.timesMs.indexOf(timeMs));
    return {
      readNextFrame: async () => this.openFrame(frameIndices.shift()!),
      close: async () => undefined,
    };
  }

  private openFrame(frameIndex: number): InferenceFrame {
    this.openFrameCount++;
    this.maxOpenFrameCount = Math.max(this.maxOpenFrameCount, this.openFrameCount);
    return {
      ...FRAME_SIZE,
      runModel: async (modelName, region, decode) => {
        this.inferences.push({ modelName, frameIndex });
        for (let turnCount = this.getLatency(); turnCount > 0; turnCount--) {
          await new Promise(setImmediate);
        }
        const runModel = modelName === 'detector' ? runScriptedDetector : runScriptedLandmarks;
        return decode(runModel(this.getPeople(frameIndex), region));
      },
      release: () => this.openFrameCount--,
    };
  }
}
