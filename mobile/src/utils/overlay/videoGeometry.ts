import { filterByTime } from '@sideon/core/math/statistics';
import {
  type Box,
  MIN_JOINT_CONFIDENCE,
  type Point,
  type PoseFrame,
  type Size,
  type TimeRange,
} from '@sideon/core/pose/types';
import { clamp } from 'react-native-reanimated';

/** Room for the paddle and for the head, as fractions of the joints' width and height. */
const HORIZONTAL_MARGIN = 0.24;
const VERTICAL_MARGIN = 0.16;

/** Beyond this multiple of the contained size, a 720p frame is too blurred to be of use. */
const MAX_ZOOM = 5;

export const WHOLE_FRAME: Box = { x: 0, y: 0, width: 1, height: 1 };

/** Bounds of the points plus a margin inside the frame, or the whole frame without points. */
function getPaddedBounds(points: Point[]): Box {
  if (points.length === 0) {
    return WHOLE_FRAME;
  }
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }

  const marginX = (right - left) * HORIZONTAL_MARGIN;
  const marginY = (bottom - top) * VERTICAL_MARGIN;
  const x = Math.max(0, left - marginX);
  const y = Math.max(0, top - marginY);
  return {
    x,
    y,
    width: Math.min(1, right + marginX) - x,
    height: Math.min(1, bottom + marginY) - y,
  };
}

export function getPlayerBounds(frames: PoseFrame[]): Box {
  return getPaddedBounds(
    frames.flatMap(({ joints }) =>
      joints.filter(({ confidence }) => confidence >= MIN_JOINT_CONFIDENCE)
    )
  );
}

export function getEnclosingBox(boxes: Box[]): Box {
  return getPaddedBounds(
    boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }])
  );
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getFramesInRange(frames: PoseFrame[], { startMs, endMs }: TimeRange): PoseFrame[] {
  return filterByTime(frames, startMs, endMs);
}

/** Centers focusFraction on one axis, but opens no gap that the video is large enough to cover. */
function getAxisOffset(viewLength: number, videoLength: number, focusFraction: number): number {
  if (videoLength <= viewLength) {
    return (viewLength - videoLength) / 2;
  }
  return clamp(viewLength / 2 - focusFraction * videoLength, viewLength - videoLength, 0);
}

/**
 * Rectangle that the whole frame occupies in a view's coordinates when focusBox, in fractions of
 * the frame, is as large as fits. WHOLE_FRAME gives the "contain" rectangle.
 */
export function getVideoRect(viewSize: Size, videoSize: Size, focusBox: Box): Box {
  const widthScale = viewSize.width / videoSize.width;
  const heightScale = viewSize.height / videoSize.height;
  const containScale = Math.min(widthScale, heightScale);
  const focusScale = Math.min(widthScale / focusBox.width, heightScale / focusBox.height);
  const scale = clamp(focusScale, containScale, containScale * MAX_ZOOM);

  const center = getBoxCenter(focusBox);
  const width = videoSize.width * scale;
  const height = videoSize.height * scale;
  return {
    x: getAxisOffset(viewSize.width, width, center.x),
    y: getAxisOffset(viewSize.height, height, center.y),
    width,
    height,
  };
}

/** Converts a box in fractions of the frame to the absolute layout of a view over videoRect. */
export function getBoxLayout(
  box: Box,
  videoRect: Box
): Size & { position: 'absolute'; left: number; top: number } {
  return {
    position: 'absolute',
    left: videoRect.x + box.x * videoRect.width,
    top: videoRect.y + box.y * videoRect.height,
    width: box.width * videoRect.width,
    height: box.height * videoRect.height,
  };
}
