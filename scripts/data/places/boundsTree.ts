import Flatbush from "flatbush";
import { boundsOf } from "@/core/geo/bounds";
import type { LngLat } from "@/core/geo/types";

const NODE_SIZE = 16;

/** A spatial index whose item i is the box around shape i. */
export function boundsTree(shapes: LngLat[][]): Flatbush {
  const tree = new Flatbush(shapes.length, NODE_SIZE, Float32Array);
  for (const points of shapes) tree.add(...boundsOf(points));
  tree.finish();
  return tree;
}
