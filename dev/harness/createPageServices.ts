import { createBrowserFrameDecoder } from '../standIns/pose/createBrowserFrameDecoder';
import {
  type BrowserModelOptions,
  createBrowserModelLoader,
} from '../standIns/pose/createBrowserModelLoader';

import type { GlContext } from '~/services/pose/GlContext';
import type { PoseServices } from '~/services/pose/withFrameSource';
import type { ExtractionJob } from '~/services/pose/withPoseExtractor';

/** The pose services of a harness page, which has no React Native and is always active. */
export function createPageServices(modelOptions?: BrowserModelOptions): PoseServices {
  return {
    appLifecycle: { isActive: () => true, subscribe: () => () => undefined },
    frameDecoder: createBrowserFrameDecoder(),
    glContextProvider: {
      createContext: async () => new OffscreenCanvas(1, 1).getContext('webgl2') as GlContext,
      async destroyContext(gl) {
        (gl as WebGL2RenderingContext).getExtension('WEBGL_lose_context')?.loseContext();
      },
    },
    modelLoader: createBrowserModelLoader(location.origin, modelOptions),
  };
}

/** Returns a job that is never aborted and whose progress nobody reads. */
export function createJob(videoUri: string): ExtractionJob {
  return { videoUri, signal: new AbortController().signal, onProgress: () => undefined };
}
