import { type CompiledModel, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { expose, transfer } from 'comlink';

interface InferenceResult {
  outputs: Float32Array[];
  inferenceMs: number;
}

/** One LiteRT interpreter on one thread, as react-native-fast-tflite has on a phone. */
export class ModelWorker {
  private model!: CompiledModel;

  async loadRuntime(wasmDirectoryUrl: string): Promise<void> {
    // By default Emscripten looks for the wasm beside the worker, and logs each sparse tensor.
    Object.assign(self, {
      Module: {
        locateFile: (fileName: string) => `${wasmDirectoryUrl}/${fileName}`,
        printErr: () => undefined,
      },
    });
    await loadLiteRt(wasmDirectoryUrl);
  }

  async loadModel(modelUrl: string): Promise<void> {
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

  unloadModel(): void {
    this.model.delete();
  }
}

expose(new ModelWorker());
