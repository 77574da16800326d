import { TaskWindow } from './TaskWindow';
import type { FrameSource, FrameStream, InferenceFrame } from './inference';

/** Enough frames to keep four model instances and the cropper busy. */
const MAX_PENDING_FRAME_COUNT = 6;
/** Each block costs a seek to a keyframe, and all of its frames are held at once. */
const BACKWARD_BLOCK_LENGTH = 16;

export async function readFrames(stream: FrameStream, count: number): Promise<InferenceFrame[]> {
  const frames: InferenceFrame[] = [];
  while (frames.length < count) {
    frames.push(await stream.readNextFrame());
  }
  return frames;
}

/** Processes several frames at a time, and resolves with the results in the order of timesMs. */
export async function mapFrames<Result>(
  source: FrameSource,
  timesMs: number[],
  processFrame: (frame: InferenceFrame, index: number) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  const tasks = new TaskWindow(MAX_PENDING_FRAME_COUNT);
  const stream = source.openStream(timesMs);
  for (let index = 0; index < timesMs.length; index++) {
    const frame = await stream.readNextFrame();
    await tasks.add(
      processFrame(frame, index).then((result) => {
        results[index] = result;
        frame.release();
      })
    );
  }
  await tasks.waitForAll();
  await stream.close();
  return results;
}

/** Yields the frames of the ascending timesMs last to first. Decoders only run forwards. */
export function openBackwardStream(source: FrameSource, timesMs: number[]): FrameStream {
  const remainingTimesMs = [...timesMs];
  let block: InferenceFrame[] = [];
  return {
    async readNextFrame() {
      if (block.length === 0) {
        const blockTimesMs = remainingTimesMs.splice(-BACKWARD_BLOCK_LENGTH);
        const stream = source.openStream(blockTimesMs);
        block = await readFrames(stream, blockTimesMs.length);
        await stream.close();
      }
      return block.splice(-1)[0];
    },
    async close() {
      block.splice(0).forEach((frame) => frame.release());
    },
  };
}
