import type { Edge, NodeKey } from "./edges";

type Links = Map<NodeKey, NodeKey[]>;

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
  const inner: Links = new Map();
  for (const { from, to } of edges) {
    if (publicNodes.has(from) || publicNodes.has(to)) continue;
    link(inner, from, to);
    link(inner, to, from);
  }

  const estateAt = new Map<NodeKey, number>();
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

/** The largest set of nodes that can all be driven to from each other. */
function largestNetwork(edges: Edge[]): Set<NodeKey> {
  const onward: Links = new Map();
  const back: Links = new Map();
  const join = (from: NodeKey, to: NodeKey): void => {
    link(onward, from, to);
    link(back, to, from);
  };
  for (const { from, to, road } of edges) {
    if (road.allows.forward) join(from, to);
    if (road.allows.backward) join(to, from);
  }

  const unplaced = new Set(onward.keys());
  let largest: NodeKey[] = [];
  for (const seed of unplaced) {
    if (unplaced.size <= largest.length) break;
    const leadingHere = reachedFrom(seed, back);
    const network = [...reachedFrom(seed, onward)].filter((node) => leadingHere.has(node));
    for (const node of network) unplaced.delete(node);
    if (network.length > largest.length) largest = network;
  }
  return new Set(largest);
}

function reachedFrom(seed: NodeKey, links: Links): Set<NodeKey> {
  const reached = new Set([seed]);
  for (const node of reached) links.get(node)?.forEach((next) => reached.add(next));
  return reached;
}

function link(links: Links, from: NodeKey, to: NodeKey): void {
  links.set(from, [...(links.get(from) ?? []), to]);
}
