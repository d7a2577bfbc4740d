const ITEMS_PER_STEP = 200;

/** Maps `items`, and yields a progress from `startProgress` to `endProgress` after every few. */
export function* mapInSteps<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
  { startProgress, endProgress } = { startProgress: 0, endProgress: 0 },
): Generator<number, Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    results.push(...items.slice(index, index + ITEMS_PER_STEP).map((item) => mapItem(item)));
    yield startProgress + ((endProgress - startProgress) * results.length) / items.length;
  }
  return results;
}
