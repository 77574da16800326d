import type { FrameSource } from '@sideon/core/pose/inference';

import { withFrameSource } from './withFrameSource';

import { FakePoseServices } from '~test/pose/FakePoseServices';

const REGION = { centerX: 640, centerY: 360, sideLength: 500, rotationRad: 0 };

let services: FakePoseServices;
let abortController: AbortController;

beforeEach(() => {
  services = new FakePoseServices();
  abortController = new AbortController();
});

function runTask(task: (source: FrameSource) => Promise<unknown>): Promise<unknown> {
  return withFrameSource(services, 'file:///video.mp4', abortController.signal, task);
}

/** Leaves its frame and its stream open. */
async function runInferences(source: FrameSource, count: number): Promise<void> {
  const frame = await source.openStream([0]).readNextFrame();
  await Promise.all(
    Array.from({ length: count }, () => frame.runModel('lite', REGION, () => null))
  );
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('models', () => {
  it('loads only the instance that an inference needs', async () => {
    await runTask((source) => runInferences(source, 1));

    expect(services.loadedModelNames).toEqual(['lite']);
  });

  it('runs no more than parallelInstanceCount inferences at once', async () => {
    services.inferenceGate.close();

    void runTask((source) => runInferences(source, 6));
    await flushPromises();

    expect(services.startedInferenceCount).toBe(2);
  });

  it('crops the next input while every instance is busy', async () => {
    services.inferenceGate.close();

    void runTask((source) => runInferences(source, 6));
    await flushPromises();

    expect(services.gl.readPixels).toHaveBeenCalledTimes(3);
  });
});

describe('release', () => {
  it('frees everything that the task left open', async () => {
    await runTask((source) => runInferences(source, 6));

    expect(services.openResources).toEqual([]);
  });

  it('frees everything when a model fails to load', async () => {
    services.modelLoader.loadModel = () => Promise.reject(new Error('out of memory'));

    await expect(runTask((source) => runInferences(source, 6))).rejects.toThrow('out of memory');
    expect(services.openResources).toEqual([]);
  });

  it('closes the video when no GL context can be created', async () => {
    services.glContextProvider.createContext = () => Promise.reject(new Error('no context'));

    await expect(runTask(async () => undefined)).rejects.toThrow('no context');
    expect(services.openResources).toEqual([]);
  });
});

describe('abort', () => {
  let result: Promise<unknown>;

  beforeEach(async () => {
    services.inferenceGate.close();
    result = runTask((source) => runInferences(source, 6)).catch((error: unknown) => error);
    await flushPromises();
    abortController.abort();
    await flushPromises();
  });

  it('keeps an instance until its inference has finished', () => {
    expect(services.openResources).toContain('lite');
  });

  it('starts no further inference', async () => {
    services.inferenceGate.open();
    await result;

    expect(services.startedInferenceCount).toBe(2);
  });

  it('rejects with an AbortError', async () => {
    services.inferenceGate.open();

    expect(await result).toMatchObject({ name: 'AbortError' });
  });

  it('frees everything', async () => {
    services.inferenceGate.open();
    await result;

    expect(services.openResources).toEqual([]);
  });
});

describe('while the app is inactive', () => {
  let result: Promise<unknown>;

  beforeEach(async () => {
    result = runTask((source) => {
      services.appLifecycle.setActive(false);
      return runInferences(source, 1);
    });
    await flushPromises();
  });

  it('issues no GL call', () => {
    expect(services.gl.callCount).toBe(0);
  });

  it('continues when the app becomes active', async () => {
    services.appLifecycle.setActive(true);
    await result;

    expect(services.startedInferenceCount).toBe(1);
  });

  it('can still be aborted', async () => {
    abortController.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
