/** Points joined by straight lines, in order of x. */
export type Curve = [x: number, y: number][];

/** The curve's height at an x within its range. */
export function interpolate(curve: Curve, x: number): number {
  const next = curve.findIndex(([pointX]) => pointX >= x);
  if (next === 0) return curve[0][1];
  const [fromX, fromY] = curve[next - 1];
  const [toX, toY] = curve[next];
  return fromY + ((toY - fromY) * (x - fromX)) / (toX - fromX);
}
