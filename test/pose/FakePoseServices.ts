import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { Gate } from '../fakes/Gate';

import type { GlContext } from '~/services/pose/GlContext';
import type {
  FrameDecoder,
  GlContextProvider,
  ModelInstance,
  ModelLoader,
  ModelName,
} from '~/services/pose/types';
import type { PoseServices } from '~/services/pose/withFrameSource';

/** A context that records its calls. readPixels fills its target with the given RGBA pixel. */
export function createFakeGlContext(
  pixel = [0, 0, 0, 255]
): jest.Mocked<GlContext> & { callCount: number } {
  const members: Record<string | symbol, unknown> = { callCount: 0, then: undefined };
  const callGl = (name: string | symbol, parameters: unknown[]): object => {
    (members.callCount as number)++;
    if (name === 'readPixels') {
      const target = parameters.at(-1) as Uint8Array;
      new Uint32Array(target.buffer).fill(new Uint32Array(Uint8Array.from(pixel).buffer)[0]);
    }
    return {};
  };
  return new Proxy(members, {
    get(_, name) {
      if (!(name in members)) {
        members[name] = jest.fn((...parameters) => callGl(name, parameters));
      }
      return members[name];
    },
  }) as unknown as jest.Mocked<GlContext> & { callCount: number };
}

/** A decoder, a GL context and models that record which of their resources are open. */
export class FakePoseServices implements PoseServices {
  readonly appLifecycle = new FakeAppLifecycle();
  readonly gl = createFakeGlContext();
  readonly inferenceGate = new Gate();
  readonly openResources: string[] = [];
  readonly loadedModelNames: ModelName[] = [];
  startedInferenceCount = 0;

  readonly frameDecoder: FrameDecoder = {
    openVideo: async () => ({
      getFrameTimes: async () => [],
      openReader: () => ({
        readNextFrame: async () => ({
          width: 1280,
          height: 720,
          textureSource: {},
          release: this.openResource('frame'),
        }),
        close: this.openResource('reader'),
      }),
      close: this.openResource('video'),
    }),
  };

  readonly glContextProvider: GlContextProvider = {
    createContext: async () => {
      this.openResources.push('gl');
      return this.gl;
    },
    destroyContext: async () => this.closeResource('gl'),
  };

  readonly modelLoader: ModelLoader = {
    parallelInstanceCount: 2,
    loadModel: async (modelName) => this.createInstance(modelName),
  };

  private createInstance(modelName: ModelName): ModelInstance {
    this.loadedModelNames.push(modelName);
    return {
      run: async () => {
        this.startedInferenceCount++;
        await this.inferenceGate.waitUntilOpen();
        return [];
      },
      dispose: this.openResource(modelName),
    };
  }

  private openResource(name: string): () => Promise<void> {
    this.openResources.push(name);
    return async () => this.closeResource(name);
  }

  private closeResource(name: string): void {
    const index = this.openResources.indexOf(name);
    if (index < 0) {
      throw new Error(`Resource ${name} was closed more often than it was opened.`);
    }
    this.openResources.splice(index, 1);
  }
}
