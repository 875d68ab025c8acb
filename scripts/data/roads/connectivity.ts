import type { Edge } from "./edges";

/** Each node's neighbours. */
type Links = (number[] | undefined)[];

/** Drops the islands and one-way traps that a car can't both reach and leave. */
export function keepConnected(edges: Edge[]): Edge[] {
  const network = largestNetwork(edges);
  return edges.filter(({ from, to }) => network.has(from) && network.has(to));
}

/**
 * Gives one number to each group of roads that is private or lies behind something private,
 * and 0 to the public network.
 */
export function numberEstates(edges: Edge[]): number[] {
  const publicNodes = largestNetwork(edges.filter((edge) => edge.isPublic));
  const inner: Links = new Array(nodeCount(edges));
  for (const { from, to } of edges) {
    if (publicNodes.has(from) || publicNodes.has(to)) continue;
    (inner[from] ??= []).push(to);
    (inner[to] ??= []).push(from);
  }

  const estateAt = new Map<number, number>();
  let count = 0;
  return edges.map(({ from, to, isPublic }) => {
    const innerNode = [from, to].find((node) => !publicNodes.has(node));
    if (innerNode === undefined) return isPublic ? 0 : ++count;
    const known = estateAt.get(innerNode);
    if (known) return known;
    count++;
    for (const node of reachedFrom(innerNode, inner)) estateAt.set(node, count);
    return count;
  });
}

export function nodeCount(edges: Edge[]): number {
  return edges.reduce((count, { from, to }) => Math.max(count, from + 1, to + 1), 0);
}

/** The largest set of nodes that can all be driven to from each other. */
function largestNetwork(edges: Edge[]): Set<number> {
  const onward: Links = new Array(nodeCount(edges));
  const back: Links = new Array(onward.length);
  const unplaced = new Set<number>();
  function join(from: number, to: number): void {
    (onward[from] ??= []).push(to);
    (back[to] ??= []).push(from);
    unplaced.add(from);
  }
  for (const { from, to, road } of edges) {
    if (road.allows.forward) join(from, to);
    if (road.allows.backward) join(to, from);
  }

  let largest: number[] = [];
  for (const seed of unplaced) {
    if (unplaced.size <= largest.length) break;
    const leadingHere = reachedFrom(seed, back);
    const network = [...reachedFrom(seed, onward)].filter((node) => leadingHere.has(node));
    for (const node of network) unplaced.delete(node);
    if (network.length > largest.length) largest = network;
  }
  return new Set(largest);
}

function reachedFrom(seed: number, links: Links): Set<number> {
  const reached = new Set([seed]);
  for (const node of reached) links[node]?.forEach((next) => reached.add(next));
  return reached;
}
