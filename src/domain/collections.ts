/** Keeps the first item of each key, in order. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  const seenKeys = new Set<string | number>();
  return items.filter((item) => {
    const key = getKey(item);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

/** Returns each item of `first`, then of `second`, once. */
export function joinUnique<Item>(first: readonly Item[], second: readonly Item[]): Item[] {
  return Array.from(new Set([...first, ...second]));
}
