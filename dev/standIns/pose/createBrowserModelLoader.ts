import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { wrap } from 'comlink';

import type { WorkerModel } from './modelWorker';

import type { ModelInstance, ModelLoader, ModelName } from '~/services/pose/types';

/** Tracking keeps no more instances than this busy. */
const MAX_INSTANCE_COUNT = 4;

const MODEL_FILE_NAMES: Record<ModelName, string> = {
  detector: 'pose_solution_packed_assets.data',
  lite: 'pose_landmark_lite.tflite',
  heavy: 'pose_landmark_heavy.tflite',
};

export interface BrowserModelOptions {
  /** Replaces the file behind a model name, for a benchmark baseline. */
  fileNames?: Partial<Record<ModelName, string>>;
  parallelInstanceCount?: number;
  onInference?: (modelName: ModelName, inferenceMs: number) => void;
}

/** A worker's script must have the page's origin, which the asset server's does not. */
async function startWorker(scriptUrl: string): Promise<Worker> {
  const response = await fetch(scriptUrl);
  if (!response.ok) {
    throw new Error(`GET ${scriptUrl} returned status ${response.status}.`);
  }
  const objectUrl = URL.createObjectURL(await response.blob());
  const worker = new Worker(objectUrl);
  URL.revokeObjectURL(objectUrl);
  return worker;
}

/** Runs the app's .tflite files with LiteRT. assetsUrl is the address of startPoseAssetServer. */
export function createBrowserModelLoader(
  assetsUrl: string,
  options: BrowserModelOptions = {}
): ModelLoader {
  const fileNames = { ...MODEL_FILE_NAMES, ...options.fileNames };

  async function loadInstance(modelName: ModelName): Promise<ModelInstance> {
    const worker = await startWorker(`${assetsUrl}/modelWorker.js`);
    const model = wrap<WorkerModel>(worker);
    try {
      await model.load(`${assetsUrl}/wasm`, `${assetsUrl}/mediapipe/${fileNames[modelName]}`);
    } catch (error) {
      worker.terminate();
      throw error;
    }
    return {
      async run(input) {
        const { outputs, inferenceMs } = await model.run(input as Float32Array<ArrayBuffer>);
        options.onInference?.(modelName, inferenceMs);
        return outputs;
      },
      dispose: () => worker.terminate(),
    };
  }

  return {
    parallelInstanceCount:
      options.parallelInstanceCount ?? Math.min(navigator.hardwareConcurrency, MAX_INSTANCE_COUNT),
    loadModel: (modelName) =>
      loadInstance(modelName).catch((cause: unknown) => {
        const message = `Model ${modelName} failed to load from ${assetsUrl}.`;
        throw new AnalysisError('model_unavailable', message, { cause });
      }),
  };
}
