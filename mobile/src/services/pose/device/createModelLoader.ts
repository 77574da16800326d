import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import { type TfliteModel, loadTensorflowModel } from 'react-native-fast-tflite';

import { MODEL_ASSET_IDS } from './modelAssets';
import type { ModelInstance, ModelLoader, ModelName } from '../types';

/** Nitro's pool starts three threads, and the JavaScript thread needs a core for cropping. */
const PARALLEL_INSTANCE_COUNT = 3;

async function loadInterpreter(name: ModelName): Promise<TfliteModel> {
  // fast-tflite cannot open an asset id in an Android release build, so it gets a file.
  const { localUri } = await Asset.fromModule(MODEL_ASSET_IDS[name]).downloadAsync();
  if (localUri === null) {
    throw new Error('The asset has no local file');
  }
  // No delegate: the GPU and Core ML delegates fail on these models without a CPU fallback.
  return loadTensorflowModel({ url: localUri }, []);
}

/** The library ignores an input of the wrong size and reuses the previous one without an error. */
function getInputBuffer(input: Float32Array, expectedLength: number): ArrayBuffer {
  if (input.length !== expectedLength) {
    throw new RangeError(`input.length is ${input.length}, expected ${expectedLength}`);
  }
  const isWholeBuffer = input.byteLength === input.buffer.byteLength;
  return (isWholeBuffer ? input : input.slice()).buffer as ArrayBuffer;
}

function createModelInstance(interpreter: TfliteModel): ModelInstance {
  const inputLength = interpreter.inputs[0].shape.reduce((product, size) => product * size);
  let isRunning = false;

  return {
    async run(input) {
      // The interpreter has no lock, so a second run would overwrite the first one's input.
      if (isRunning) {
        throw new Error('run() was called before the previous run had finished');
      }
      isRunning = true;
      try {
        const outputs = await interpreter.run([getInputBuffer(input, inputLength)]);
        return outputs.map((buffer) => new Float32Array(buffer));
      } finally {
        isRunning = false;
      }
    },
    dispose: () => interpreter.dispose(),
  };
}

export function createModelLoader(): ModelLoader {
  // expo-asset copies a model to one cache file without a lock, so a concurrent load would
  // truncate the file that another is reading.
  const limit = pLimit(1);

  return {
    parallelInstanceCount: PARALLEL_INSTANCE_COUNT,
    async loadModel(name) {
      try {
        return createModelInstance(await limit(loadInterpreter, name));
      } catch (error) {
        throw new AnalysisError('model_unavailable', `Model ${name} failed to load: ${error}`, {
          cause: error,
        });
      }
    },
  };
}
