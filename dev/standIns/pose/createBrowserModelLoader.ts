import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { type Remote, wrap } from 'comlink';

import type { ModelWorker } from './modelWorker';
import { fetchBlob } from '../browser/fetchBlob';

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
  onInference?: (inferenceMs: number) => void;
}

async function startWorker(assetsUrl: string): Promise<Remote<ModelWorker>> {
  // A worker's script must have the page's origin, which the asset server's does not.
  const scriptUrl = URL.createObjectURL(await fetchBlob(`${assetsUrl}/modelWorker.js`));
  const worker = wrap<ModelWorker>(new Worker(scriptUrl));
  URL.revokeObjectURL(scriptUrl);
  await worker.loadRuntime(`${assetsUrl}/wasm`);
  return worker;
}

/** Runs the app's .tflite files with LiteRT. assetsUrl is the address of startPoseAssetServer. */
export function createBrowserModelLoader(
  assetsUrl: string,
  options: BrowserModelOptions = {}
): ModelLoader {
  const fileNames = { ...MODEL_FILE_NAMES, ...options.fileNames };
  // A phone links the runtime into the app, so a worker that has compiled it outlives its model.
  const idleWorkers: Remote<ModelWorker>[] = [];

  async function loadInstance(modelName: ModelName): Promise<ModelInstance> {
    const worker = idleWorkers.pop() ?? (await startWorker(assetsUrl));
    await worker.loadModel(`${assetsUrl}/mediapipe/${fileNames[modelName]}`);
    return {
      async run(input) {
        const { outputs, inferenceMs } = await worker.run(input as Float32Array<ArrayBuffer>);
        options.onInference?.(inferenceMs);
        return outputs;
      },
      dispose() {
        // The worker handles its messages in order, so the next load follows this one.
        void worker.unloadModel();
        idleWorkers.push(worker);
      },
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
