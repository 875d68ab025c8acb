import { memo, type ReactElement } from "react";
import { G, Path, Svg } from "react-native-svg";
import type { Step } from "@/core/routing/types";
import { ARROW_UNITS, arrowShapeOf, type ArrowShape } from "./arrowShapes";

interface Props {
  step: Step;
  size: number;
  color: string;
}

const HEAD = "M-7.5 0L0-9L7.5 0Z";
const PIN =
  "M24 44C14 32 10 26 10 19a14 14 0 0 1 28 0c0 7-4 13-14 25ZM24 13.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11Z";

export const ManoeuvreArrow = memo(function ManoeuvreArrow({
  step,
  size,
  color,
}: Props): ReactElement {
  const shape = arrowShapeOf(step);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ARROW_UNITS} ${ARROW_UNITS}`}>
      {shape ? (
        <Arrow {...shape} color={color} />
      ) : (
        <Path d={PIN} fill={color} fillRule="evenodd" />
      )}
    </Svg>
  );
});

function Arrow({
  shaft,
  head: [x, y, deg],
  ghost,
  isMirrored,
  color,
}: ArrowShape & { color: string }): ReactElement {
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={5.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={isMirrored ? `translate(${ARROW_UNITS} 0) scale(-1 1)` : "scale(1)"}
    >
      {ghost !== undefined && <Path d={ghost} opacity={0.35} />}
      <Path d={shaft} />
      <Path
        d={HEAD}
        fill={color}
        strokeWidth={2}
        transform={`translate(${x} ${y}) rotate(${deg})`}
      />
    </G>
  );
}
