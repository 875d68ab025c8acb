/** Where each list starts once they are joined, and then where the last one ends. */
export function startsOf(lists: ArrayLike<unknown>[]): Uint32Array {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, i) => (starts[i + 1] = starts[i] + list.length));
  return starts;
}
