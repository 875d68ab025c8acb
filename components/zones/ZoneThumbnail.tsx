import type { ReactElement } from "react";
import Svg, { Polygon, Rect } from "react-native-svg";
import { boundsAround, boundsOf, centreOf } from "@/core/geo/bounds";
import { distanceM } from "@/core/geo/measure";
import { ringOf } from "@/core/zones/geometry";
import { projectionOf } from "@/core/zones/projection";
import type { AvoidZone } from "@/core/zones/types";
import { useColors } from "@/hooks/useColors";
import { tint, withOpacity } from "@/lib/theme";

const SIDE = 44;
const SHAPE_SHARE = 0.72;

export function ZoneThumbnail({ zone: { shape, enabled } }: { zone: AvoidZone }): ReactElement {
  const color = useColors()[enabled ? "zone" : "muted"];
  const ring = ringOf(shape);
  const centre = centreOf(boundsOf(ring));
  const reachM = Math.max(...ring.map((point) => distanceM(centre, point)));
  const bounds = boundsAround(centre, reachM / SHAPE_SHARE);
  const { toScreen } = projectionOf({ bounds, width: SIDE, height: SIDE });
  const points = ring.map(toScreen).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return (
    <Svg aria-hidden width={SIDE} height={SIDE}>
      <Rect width={SIDE} height={SIDE} rx={13} fill={tint(color)} />
      <Polygon
        points={points.join(" ")}
        fill={withOpacity(color, enabled ? 0.3 : 0)}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
