import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createModelLoader } from './createModelLoader';

jest.mock('./modelAssets', () => ({ MODEL_ASSET_IDS: { detector: 1, lite: 2, heavy: 3 } }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (assetId: number) => ({ downloadAsync: () => mockDownload(assetId) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

const mockDownload = jest.fn(async (assetId: number) => ({
  localUri: `file:///cache/asset-${assetId}.tflite`,
}));

/** Echoes its input. Like the library, it silently keeps the old input when the size is wrong. */
function createInterpreter() {
  const tensor = new Float32Array(3);
  return {
    inputs: [{ shape: [1, 3] }],
    dispose: jest.fn(),
    async run([buffer]: ArrayBuffer[]) {
      if (buffer.byteLength === tensor.byteLength) {
        tensor.set(new Float32Array(buffer));
      }
      return [tensor.buffer];
    },
  };
}

let interpreter: ReturnType<typeof createInterpreter>;

beforeEach(() => {
  jest.clearAllMocks();
  interpreter = createInterpreter();
  jest.mocked(loadTensorflowModel).mockResolvedValue(interpreter as never);
});

test('loads a local file on the CPU, because an asset id fails in Android release builds', async () => {
  await createModelLoader().loadModel('heavy');

  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///cache/asset-3.tflite' }, []);
});

test('does not write a model file while another instance is reading it', async () => {
  jest.mocked(loadTensorflowModel).mockReturnValue(new Promise(() => undefined));
  const loader = createModelLoader();

  void loader.loadModel('lite');
  void loader.loadModel('lite');
  await new Promise((resolve) => setTimeout(resolve));

  expect(mockDownload).toHaveBeenCalledTimes(1);
});

test('returns the outputs as floats', async () => {
  const model = await createModelLoader().loadModel('lite');

  expect(await model.run(Float32Array.of(1, 2, 3))).toEqual([Float32Array.of(1, 2, 3)]);
});

test('runs on the values of a subarray', async () => {
  const model = await createModelLoader().loadModel('lite');

  const outputs = await model.run(Float32Array.of(9, 1, 2, 3).subarray(1));

  expect(outputs).toEqual([Float32Array.of(1, 2, 3)]);
});

test('rejects an input of the wrong length', async () => {
  const model = await createModelLoader().loadModel('lite');

  await expect(model.run(new Float32Array(2))).rejects.toThrow('input.length is 2, expected 3');
});

test('rejects a run that overlaps another', async () => {
  const model = await createModelLoader().loadModel('lite');

  const firstRun = model.run(new Float32Array(3));

  await expect(model.run(new Float32Array(3))).rejects.toThrow('previous run');
  await firstRun;
});

test('frees the interpreter on dispose', async () => {
  (await createModelLoader().loadModel('lite')).dispose();

  expect(interpreter.dispose).toHaveBeenCalled();
});

test('rejects with model_unavailable when loading fails', async () => {
  jest.mocked(loadTensorflowModel).mockRejectedValue(new Error('Failed to create interpreter'));

  await expect(createModelLoader().loadModel('detector')).rejects.toMatchObject({
    code: 'model_unavailable',
  });
});
