import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';

import type { GlContext } from './GlContext';
import type { GlContextProvider } from './types';

type ExpoGlContext = ExpoWebGLRenderingContext & GlContext;

export function createGlContextProvider(): GlContextProvider {
  return {
    createContext: async () => (await GLView.createContextAsync()) as ExpoGlContext,
    async destroyContext(gl) {
      await GLView.destroyContextAsync(gl as ExpoGlContext);
    },
  };
}
