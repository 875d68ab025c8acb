export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Groups in which a chain of links joins every item to every other. */
export function clusters<Item>(items: Item[], areLinked: (a: Item, b: Item) => boolean): Item[][] {
  const unplaced = new Set(items);
  const found: Item[][] = [];
  for (const seed of unplaced) {
    const cluster = [seed];
    unplaced.delete(seed);
    for (const member of cluster) {
      const linked = [...unplaced].filter((item) => areLinked(member, item));
      for (const item of linked) unplaced.delete(item);
      cluster.push(...linked);
    }
    found.push(cluster);
  }
  return found;
}

export function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
}

export function sumBy<Item>(items: Item[], measure: (item: Item) => number): number {
  return items.reduce((total, item) => total + measure(item), 0);
}
