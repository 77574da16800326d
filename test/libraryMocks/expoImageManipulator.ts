import type { Size } from '@sideon/core/pose/types';

import { mockVideos } from './mockVideos';

export const SaveFormat = { JPEG: 'jpeg' };

function manipulate(source: string | (Size & { tMs: number })) {
  const isFile = typeof source === 'string';
  const tMs = isFile ? mockVideos.frameTimesByUri.get(source)! : source.tMs;
  let size = isFile ? null : { width: source.width, height: source.height };

  return mockVideos.trackNativeObject({
    resize(newSize: Size) {
      size = newSize;
    },
    renderAsync: async () =>
      mockVideos.trackNativeObject({
        saveAsync: async () => ({ uri: mockVideos.writeImage('ImageManipulator', tMs), ...size }),
      }),
  });
}

export const ImageManipulator = { manipulate };
