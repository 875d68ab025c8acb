/** As `lists.flat()`, which is several times slower over a metro's worth of short lists. */
export function flatten<Item>(lists: Item[][]): Item[] {
  const items = new Array<Item>(lists.reduce((count, { length }) => count + length, 0));
  let next = 0;
  for (const list of lists) for (let i = 0; i < list.length; i++) items[next++] = list[i];
  return items;
}
