export interface Ratio {
  count: number;
  total: number;
}

export function countRatio<Item>(
  items: readonly Item[],
  isCounted: (item: Item) => boolean
): Ratio {
  return { count: items.filter(isCounted).length, total: items.length };
}

export function formatRatio({ count, total }: Ratio): string {
  return total === 0 ? 'none' : `${count} of ${total} (${Math.round((100 * count) / total)}%)`;
}
