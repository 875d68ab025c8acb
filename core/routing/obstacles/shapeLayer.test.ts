import * as fc from "fast-check";
import { pointAlong } from "@/core/geo/clip";
import { shapeContains } from "@/core/geo/shapes";
import { arcLine, openRoadGraph } from "@/core/graph/roadGraph";
import { roadsOf } from "@/tests/support/roads";
import { anyShape, anyTown } from "@/tests/support/roadsRandom";
import { wholeLeg } from "../leg";
import { ShapeLayer } from "./shapeLayer";

const STEP_M = 7;
const SLACK_M = 0.5;

const graph = openRoadGraph(roadsOf(fc.sample(anyTown(["secondary"]), { seed: 1, numRuns: 1 })[0]));
const layer = new ShapeLayer(graph);

/** The places along an arc where the layer and a plain point-in-shape test differ. */
function disagreements(arc, shape) {
  const overlaps = layer.along(wholeLeg(graph, arc));
  const isOverlap = (m) => overlaps.some(({ fromM, toM }) => fromM <= m && m <= toM);
  const steps = Array.from(
    { length: graph.edgeLengthM[arc >> 1] / STEP_M },
    (_, i) => (i + 0.5) * STEP_M,
  );
  const line = arcLine(graph, arc);
  return steps.filter((m) => {
    const isInside = shapeContains(shape, pointAlong(line, m));
    return [m - SLACK_M, m, m + SLACK_M].every((near) => isOverlap(near) !== isInside);
  });
}

test("7. on random concave zones and circles, the indexed overlaps equal brute force", () => {
  const agrees = fc.property(anyShape, (shape) => {
    layer.replace([{ shape }]);
    expect([...graph.arcHead.keys()].flatMap((arc) => disagreements(arc, shape))).toEqual([]);
  });
  fc.assert(agrees, { seed: 7, numRuns: 20 });
});
