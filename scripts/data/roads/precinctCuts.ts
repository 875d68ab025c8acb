import Flatbush from "flatbush";
import { boundsOf } from "@/core/geo/bounds";
import { outlineOf, sliceLine, spansInside } from "@/core/geo/clip";
import { distancesAlongM } from "@/core/geo/measure";
import { shapeBounds } from "@/core/geo/shapes";
import { roundPoint } from "@/core/graph/roadGraph";
import type { Precinct } from "@/core/risk/types";
import type { Span } from "@/core/routing/types";
import { nodeCount } from "./connectivity";
import type { Edge } from "./edges";

export interface PrecinctEdge extends Edge {
  /** Counted from 1. An edge in no precinct has 0. */
  precinct: number;
}

interface PrecinctSpan extends Span {
  precinct: number;
}

// Points are stored to 10 cm, so a shorter piece could land on the wrong side of its border.
const MIN_PIECE_M = 0.5;

/** Cuts edges where they cross a border, so that new risk levels need no geometry. */
export function cutAtPrecincts(edges: Edge[], precincts: Precinct[]): PrecinctEdge[] {
  if (precincts.length === 0) return edges.map((edge) => ({ ...edge, precinct: 0 }));
  const outlines = precincts.map(({ shape }) => outlineOf(shape));
  const index = new Flatbush(precincts.length);
  for (const { shape } of precincts) index.add(...shapeBounds(shape));
  index.finish();

  let nextNode = nodeCount(edges);
  return edges.flatMap((edge) => {
    const spans = index
      .search(...boundsOf(edge.line))
      .flatMap((i) =>
        spansInside(outlines[i], edge.line).map((span) => ({ precinct: i + 1, ...span })),
      );
    const pieces = piecesOf(spans, distancesAlongM(edge.line)[edge.line.length - 1]);
    if (pieces.length === 1) return { precinct: pieces[0].precinct, ...edge };
    return cutEdge(edge, pieces, [edge.from, ...pieces.slice(1).map(() => nextNode++), edge.to]);
  });
}

/** Covers the whole length, with no slivers and no two neighbours in one precinct. */
function piecesOf(spans: PrecinctSpan[], lengthM: number): PrecinctSpan[] {
  const cutsM = spans.flatMap(({ fromM, toM }) => [fromM, toM]).sort((a, b) => a - b);
  const pieces: PrecinctSpan[] = [];
  for (const toM of [...cutsM.filter((cutM) => cutM < lengthM - MIN_PIECE_M), lengthM]) {
    const last = pieces.at(-1);
    const fromM = last?.toM ?? 0;
    if (toM < lengthM && toM - fromM < MIN_PIECE_M) continue;
    const middleM = (fromM + toM) / 2;
    const precinct =
      spans.find((span) => span.fromM <= middleM && middleM <= span.toM)?.precinct ?? 0;
    if (last?.precinct === precinct) last.toM = toM;
    else pieces.push({ precinct, fromM, toM });
  }
  return pieces;
}

function cutEdge(edge: Edge, pieces: PrecinctSpan[], nodes: number[]): PrecinctEdge[] {
  return pieces.map(({ precinct, fromM, toM }, i) => {
    const isFirst = i === 0;
    const isLast = i === pieces.length - 1;
    const line = sliceLine(edge.line, fromM, isLast ? Infinity : toM).map(roundPoint);
    return {
      precinct,
      ...edge,
      line,
      osmEnds: [isFirst ? edge.osmEnds[0] : NaN, isLast ? edge.osmEnds[1] : NaN],
      from: nodes[i],
      to: nodes[i + 1],
      delayS: {
        forward: isLast ? edge.delayS.forward : 0,
        backward: isFirst ? edge.delayS.backward : 0,
      },
    };
  });
}
