import type { Point, Segment } from './types';

export function createPolylinePath(...points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}`;
}

export function createArrowPath({ from, to }: Segment, headLength: number): string {
  const direction = Math.atan2(to.y - from.y, to.x - from.x);
  function getBarbEnd(spread: number): Point {
    return {
      x: to.x - headLength * Math.cos(direction + spread),
      y: to.y - headLength * Math.sin(direction + spread),
    };
  }
  return (
    createPolylinePath(from, to) +
    createPolylinePath(getBarbEnd(Math.PI / 5), to, getBarbEnd(-Math.PI / 5))
  );
}
