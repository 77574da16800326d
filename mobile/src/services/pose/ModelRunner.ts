import {
  DETECTOR_INPUT,
  type InputFormat,
  LANDMARK_INPUT,
  type Tensors,
} from '@sideon/core/pose/inference';

import { ResourcePool } from './ResourcePool';
import { throwIfAborted } from './cancellation';
import type { ModelInstance, ModelLoader, ModelName } from './types';

const RGB_CHANNEL_COUNT = 3;
/** Inputs beyond one for each instance are filled while every instance is still busy. */
const SPARE_INPUT_COUNT = 1;

interface ModelPools {
  format: InputFormat;
  inputs: ResourcePool<Float32Array>;
  instances: ResourcePool<ModelInstance>;
}

/** Spreads inferences over model instances, which it loads on first use. */
export class ModelRunner {
  private readonly poolsByModel: Record<ModelName, ModelPools>;

  constructor(
    private readonly modelLoader: ModelLoader,
    private readonly signal: AbortSignal
  ) {
    const instanceCount = modelLoader.parallelInstanceCount;
    this.poolsByModel = {
      // The detector runs on few frames, so more instances would cost more to load than they save.
      detector: this.createPools('detector', DETECTOR_INPUT, Math.ceil(instanceCount / 2)),
      lite: this.createPools('lite', LANDMARK_INPUT, instanceCount),
      heavy: this.createPools('heavy', LANDMARK_INPUT, instanceCount),
    };
  }

  /** Calls decode before the input and the instance's outputs are reused. */
  runModel<Result>(
    modelName: ModelName,
    fillInput: (input: Float32Array, format: InputFormat) => Promise<void>,
    decode: (tensors: Tensors) => Result
  ): Promise<Result> {
    const { format, inputs, instances } = this.poolsByModel[modelName];
    return inputs.withResource(async (input) => {
      await fillInput(input, format);
      return instances.withResource(async (instance) => {
        throwIfAborted(this.signal);
        return decode({ input, outputs: await instance.run(input) });
      });
    });
  }

  disposeIdleInstances(): void {
    for (const { instances } of Object.values(this.poolsByModel)) {
      instances.takeIdleResources().forEach((instance) => instance.dispose());
    }
  }

  private createPools(
    modelName: ModelName,
    format: InputFormat,
    instanceCount: number
  ): ModelPools {
    return {
      format,
      inputs: new ResourcePool(
        instanceCount + SPARE_INPUT_COUNT,
        async () => new Float32Array(format.sideLength ** 2 * RGB_CHANNEL_COUNT)
      ),
      instances: new ResourcePool(instanceCount, () => {
        throwIfAborted(this.signal);
        return this.modelLoader.loadModel(modelName);
      }),
    };
  }
}
