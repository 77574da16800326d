/** Every function returns NaN for an empty list. */

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Interpolates linearly between ranks; fraction is 0 for the minimum and 1 for the maximum. */
export function getPercentile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = fraction * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(rank)];
  return lowerValue + (sortedValues[Math.ceil(rank)] - lowerValue) * (rank % 1);
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}

export function getWeightedMean(entries: readonly { value: number; weight: number }[]): number {
  return (
    getMean(entries.map(({ value, weight }) => value * weight)) /
    getMean(entries.map(({ weight }) => weight))
  );
}

/** Returns the first item with the greatest key. items must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getKey: (item: Item) => number): Item {
  return items.reduce((best, item) => (getKey(item) > getKey(best) ? item : best));
}

/** Returns the item whose tMs is nearest to the given time. items must not be empty. */
export function findNearestInTime<Item extends { tMs: number }>(
  items: readonly Item[],
  tMs: number
): Item {
  return findMaximum(items, (item) => -Math.abs(item.tMs - tMs));
}

export function filterByTime<Item extends { tMs: number }>(
  items: readonly Item[],
  startMs: number,
  endMs: number
): Item[] {
  return items.filter(({ tMs }) => tMs >= startMs && tMs <= endMs);
}
