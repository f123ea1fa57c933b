// React Native's TypeScript configuration omits the ES2023 array methods.

export function findLastIndex<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const item = items[index];
    if (item !== undefined && isMatch(item)) {
      return index;
    }
  }
  return -1;
}

export function findLast<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Item | undefined {
  return items[findLastIndex(items, isMatch)];
}
