import { type CompiledModel, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { expose, transfer } from 'comlink';

export interface InferenceResult {
  outputs: Float32Array[];
  inferenceMs: number;
}

/** One LiteRT interpreter on one thread, as react-native-fast-tflite has on a phone. */
export class WorkerModel {
  private model!: CompiledModel;

  async load(wasmDirectoryUrl: string, modelUrl: string): Promise<void> {
    // Emscripten's options: it would look for the wasm beside the worker, and log each sparse tensor.
    Object.assign(self, {
      Module: {
        locateFile: (fileName: string) => `${wasmDirectoryUrl}/${fileName}`,
        printErr: () => undefined,
      },
    });
    await loadLiteRt(wasmDirectoryUrl);
    this.model = await loadAndCompile(modelUrl, { accelerator: 'wasm' });
  }

  async run(input: Float32Array<ArrayBuffer>): Promise<InferenceResult> {
    const startMs = performance.now();
    const inputTensor = new Tensor(input, this.model.getInputDetails()[0].shape);
    const outputTensors = await this.model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray() as Float32Array);
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    const result = { outputs, inferenceMs: performance.now() - startMs };
    return transfer(
      result,
      outputs.map(({ buffer }) => buffer)
    );
  }
}

expose(new WorkerModel());
