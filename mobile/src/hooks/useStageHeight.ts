import type { Size } from '@sideon/core/pose/types';
import { useWindowDimensions } from 'react-native';

/** Leaves room for the controls below the video on a small phone. */
const MAX_WINDOW_FRACTION = 0.46;

/** Heights as fractions of the window's width. */
const PORTRAIT_CLIP_ASPECT = 1.1;
const LANDSCAPE_CLIP_ASPECT = 0.9;

/** Height of a full-width video stage on a screen that scrolls. */
export function useStageHeight(videoSize: Size): number {
  const { width, height } = useWindowDimensions();
  const aspect = videoSize.height > videoSize.width ? PORTRAIT_CLIP_ASPECT : LANDSCAPE_CLIP_ASPECT;
  return Math.round(Math.min(width * aspect, height * MAX_WINDOW_FRACTION));
}
