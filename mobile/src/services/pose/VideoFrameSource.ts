import type { FrameSource, FrameStream, InferenceFrame } from '@sideon/core/pose/inference';
import type { TimeRange } from '@sideon/core/pose/types';

import type { GlContext } from './GlContext';
import { GlCropper } from './GlCropper';
import { ModelRunner } from './ModelRunner';
import { runWhenActive, throwIfAborted } from './cancellation';
import type { DecodedFrame, FrameReader, ModelLoader, OpenedVideo } from './types';
import type { AppLifecycle } from '../system/types';

interface FrameSourceDependencies {
  video: OpenedVideo;
  gl: GlContext;
  modelLoader: ModelLoader;
  appLifecycle: AppLifecycle;
}

/** Joins the decoder, the cropper and the models into the frames that core's tracking reads. */
export class VideoFrameSource implements FrameSource {
  private readonly abortController = new AbortController();
  private readonly modelRunner: ModelRunner;
  private readonly openReaders = new Set<FrameReader>();
  private readonly openFrames = new Set<DecodedFrame>();
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private cropper: GlCropper | null = null;

  constructor(private readonly dependencies: FrameSourceDependencies) {
    this.modelRunner = new ModelRunner(dependencies.modelLoader, this.abortController.signal);
  }

  getFrameTimes(range: TimeRange): Promise<number[]> {
    return this.dependencies.video.getFrameTimes(range);
  }

  openStream(timesMs: number[]): FrameStream {
    const reader = this.dependencies.video.openReader(timesMs);
    this.openReaders.add(reader);
    return {
      readNextFrame: () =>
        this.runOperation(async () => this.wrapFrame(await reader.readNextFrame())),
      close: () => this.closeReader(reader),
    };
  }

  /** Makes every operation that has not started reject with an AbortError. */
  abort(): void {
    this.abortController.abort();
  }

  /** Frees the models that have finished their pass. They load again when they are needed. */
  disposeIdleModels(): void {
    this.modelRunner.disposeIdleInstances();
  }

  /** Waits for the running inferences, then frees every model, frame and reader. */
  async close(): Promise<void> {
    this.abort();
    await Promise.allSettled(this.pendingOperations);
    this.disposeIdleModels();
    this.openFrames.forEach((frame) => this.releaseFrame(frame));
    await Promise.all([...this.openReaders].map((reader) => this.closeReader(reader)));
  }

  private async runOperation<Result>(start: () => Promise<Result>): Promise<Result> {
    throwIfAborted(this.abortController.signal);
    const operation = start();
    this.pendingOperations.add(operation);
    try {
      return await operation;
    } finally {
      this.pendingOperations.delete(operation);
    }
  }

  private wrapFrame(frame: DecodedFrame): InferenceFrame {
    const { appLifecycle, gl } = this.dependencies;
    this.openFrames.add(frame);
    return {
      width: frame.width,
      height: frame.height,
      runModel: (modelName, region, decode) =>
        this.runOperation(() =>
          this.modelRunner.runModel(
            modelName,
            (input, format) =>
              runWhenActive(appLifecycle, this.abortController.signal, () => {
                this.cropper ??= new GlCropper(gl);
                this.cropper.cropFrame(frame, region, format, input);
              }),
            decode
          )
        ),
      release: () => this.releaseFrame(frame),
    };
  }

  private releaseFrame(frame: DecodedFrame): void {
    if (this.openFrames.delete(frame)) {
      this.cropper?.releaseFrame(frame);
      frame.release();
    }
  }

  private async closeReader(reader: FrameReader): Promise<void> {
    if (this.openReaders.delete(reader)) {
      await reader.close();
    }
  }
}
