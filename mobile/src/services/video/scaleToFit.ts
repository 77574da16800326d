import type { Size } from '@sideon/core/pose/types';

/** Keeps the aspect ratio and never enlarges. */
export function scaleToFit({ width, height }: Size, maxSideLength: number): Size {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
