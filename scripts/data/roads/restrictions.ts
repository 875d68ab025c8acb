import { arcsAfter, isDrivable, type RoadGraph } from "@/core/graph/roadGraph";
import type { OsmRelation } from "../osm";
import type { Edge } from "./edges";

interface Restriction {
  kind: string;
  fromWays: number[];
  viaNode: number | undefined;
  viaWays: number[];
  toWays: number[];
}

/** Turns OSM's restrictions into the runs of arcs that they forbid. `edges` is in the graph's order. */
export function findBannedTurns(
  graph: RoadGraph,
  edges: Edge[],
  relations: OsmRelation[],
): number[][] {
  const restrictions = relations.flatMap(restrictionOf);
  const fromWays = new Set(restrictions.flatMap((restriction) => restriction.fromWays));
  const wayOf = (arc: number): number => edges[arc >> 1].wayId;
  const fromArcs = [...graph.arcHead.keys()].filter(
    (arc) => fromWays.has(wayOf(arc)) && isDrivable(graph, arc),
  );

  /** Follows a run through the via node or ways, to each place where the last turn could be made. */
  function approaches(run: number[], restriction: Restriction): number[][] {
    const { viaNode, viaWays } = restriction;
    const last = run[run.length - 1];
    if (viaNode !== undefined) {
      return edges[last >> 1].osmEnds[last & 1 ? 0 : 1] === viaNode ? [run] : [];
    }
    const longer = arcsAfter(graph, last)
      .filter((arc) => viaWays.includes(wayOf(arc)) && !run.some((used) => used >> 1 === arc >> 1))
      .flatMap((arc) => approaches([...run, arc], restriction));
    return viaWays.every((way) => run.map(wayOf).includes(way)) ? [run, ...longer] : longer;
  }

  function bannedExits(last: number, { kind, toWays }: Restriction): number[] {
    const exits = arcsAfter(graph, last);
    // From a way onto itself is either a U-turn or straight on, and the kind says which.
    const named = exits
      .filter((arc) => toWays.includes(wayOf(arc)))
      .filter(
        (arc) => wayOf(arc) !== wayOf(last) || (arc === (last ^ 1)) === kind.includes("u_turn"),
      );
    if (kind.startsWith("no_") || named.length === 0) return named;
    return exits.filter((arc) => !named.includes(arc));
  }

  return restrictions.flatMap((restriction) =>
    fromArcs
      .filter((arc) => restriction.fromWays.includes(wayOf(arc)))
      .flatMap((arc) => approaches([arc], restriction))
      .flatMap((run) => bannedExits(run[run.length - 1], restriction).map((arc) => [...run, arc])),
  );
}

/** One that holds only at certain hours is obeyed all day. */
function restrictionOf({ tags, members }: OsmRelation): Restriction[] {
  const kind = tags["restriction:motorcar"] ?? tags.restriction ?? tags["restriction:conditional"];
  if (!kind || !/^(no|only)_/.test(kind) || tags.except?.includes("motorcar")) return [];
  const ids = (role: string, type: string): number[] =>
    members.filter((member) => member.role === role && member.type === type).map(({ id }) => id);
  const [viaNode] = ids("via", "node");
  return [
    {
      kind,
      fromWays: ids("from", "way"),
      viaNode,
      viaWays: ids("via", "way"),
      toWays: ids("to", "way"),
    },
  ];
}
