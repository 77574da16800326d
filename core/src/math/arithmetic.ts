import type { Point, Size } from '../pose/types';

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolateLinearly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function getSum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getCentroid(points: Point[]): Point {
  return {
    x: getSum(points.map(({ x }) => x)) / points.length,
    y: getSum(points.map(({ y }) => y)) / points.length,
  };
}

/** Returns the distance in pixels between two points that are in fractions of the frame. */
export function getPixelDistance(first: Point, second: Point, { width, height }: Size): number {
  return Math.hypot((first.x - second.x) * width, (first.y - second.y) * height);
}

/** Returns the first item with the lowest cost, or null when items is empty. */
export function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item | null {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))] ?? null;
}
