import { armsAfter, isDrivable, type RoadGraph } from "@/core/graph/roadGraph";

/** Closes each arc that turn restrictions leave no way into or out of, so that no trip ends on one. */
export function closeTraps(graph: RoadGraph): void {
  const banned = new Set(graph.bannedTurns.map(String));
  const mayTurn = (from: number, to: number): boolean =>
    isDrivable(graph, from) && isDrivable(graph, to) && !banned.has(String([from, to]));

  const suspects = graph.bannedTurns.flat();
  for (const arc of suspects) {
    if (!isDrivable(graph, arc)) continue;
    const after = armsAfter(graph, arc);
    const before = armsAfter(graph, arc ^ 1).map((arm) => arm ^ 1);
    if (after.some((to) => mayTurn(arc, to)) && before.some((from) => mayTurn(from, arc))) continue;
    graph.arcTenths[arc] = 0;
    suspects.push(...before, ...after);
  }
}
