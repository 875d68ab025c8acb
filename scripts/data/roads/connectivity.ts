import type { Edge } from "./edges";
import { Neighbours } from "./neighbours";

/** Drops the islands and one-way traps that a car can't both reach and leave. */
export function keepConnected(edges: Edge[]): Edge[] {
  const inNetwork = largestNetwork(edges);
  return edges.filter(({ from, to }) => inNetwork[from] && inNetwork[to]);
}

/**
 * Gives one number to each group of roads that is private or lies behind something private,
 * and 0 to the public network.
 */
export function numberEstates(edges: Edge[]): number[] {
  const isPublicNode = largestNetwork(edges.filter((edge) => edge.isPublic));
  const inner = new Neighbours(nodeCount(edges));
  for (const { from, to } of edges) {
    if (isPublicNode[from] || isPublicNode[to]) continue;
    inner.join(from, to);
    inner.join(to, from);
  }

  const estateAt = new Map<number, number>();
  let count = 0;
  return edges.map(({ from, to, isPublic }) => {
    const innerNode = [from, to].find((node) => !isPublicNode[node]);
    if (innerNode === undefined) return isPublic ? 0 : ++count;
    const known = estateAt.get(innerNode);
    if (known) return known;
    count++;
    for (const node of inner.reachedFrom(innerNode)) estateAt.set(node, count);
    return count;
  });
}

export function nodeCount(edges: Edge[]): number {
  return edges.reduce((count, { from, to }) => Math.max(count, from + 1, to + 1), 0);
}

/** Flags the largest set of nodes that can all be driven to from each other. */
function largestNetwork(edges: Edge[]): Uint8Array {
  const count = nodeCount(edges);
  const onward = new Neighbours(count);
  const back = new Neighbours(count);
  const unplaced = new Set<number>();
  function join(from: number, to: number): void {
    onward.join(from, to);
    back.join(to, from);
    unplaced.add(from);
  }
  for (const { from, to, road } of edges) {
    if (road.allows.forward) join(from, to);
    if (road.allows.backward) join(to, from);
  }

  let largest: number[] = [];
  for (const seed of unplaced) {
    if (unplaced.size <= largest.length) break;
    back.reachedFrom(seed);
    const network = onward.reachedFrom(seed).filter((node) => back.wasReached(node));
    for (const node of network) unplaced.delete(node);
    if (network.length > largest.length) largest = network;
  }
  const flags = new Uint8Array(count);
  for (const node of largest) flags[node] = 1;
  return flags;
}
