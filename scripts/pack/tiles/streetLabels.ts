import type { Bbox, Label, LabelSymbolizer } from "protomaps-leaflet";

type Point = Label["anchor"];

interface TextStyle {
  font: string;
  fill: string;
  stroke: string;
}

// Lengths are in points.
const STEP = 6;
const HALF_HEIGHT = 5;
const HALO_WIDTH = 3;
const REPEAT_AFTER = 240;
/** The straight line under a label, as a share of the length of road that it spans. */
const MIN_STRAIGHTNESS = 0.985;

const SHORT_FORMS = new Map(
  Object.entries({
    Street: "St",
    Road: "Rd",
    Avenue: "Ave",
    Drive: "Dr",
    Crescent: "Cres",
    Close: "Cl",
    Boulevard: "Blvd",
  }),
);

/** The stock line labels need a dead straight road, which leaves most side streets nameless. */
export function streetLabels(property: "name" | "ref", style: TextStyle): LabelSymbolizer {
  return {
    place({ scratch }, lines, { props }) {
      const value = props[property];
      if (typeof value !== "string") return undefined;
      const text = value
        .split(";")[0]
        .replace(/(?<= )\w+$/, (word) => SHORT_FORMS.get(word) ?? word);
      scratch.font = style.font;
      const steps = Math.ceil(scratch.measureText(text).width / STEP);
      return lines
        .flatMap((line) => straightRuns(evenlySpaced(line), steps))
        .map((run) => labelAlong(run, text, style));
    },
  };
}

function evenlySpaced(line: Point[]): Point[] {
  const points: Point[] = [];
  let along = 0;
  for (let i = 1; i < line.length; i++) {
    const leg = line[i].sub(line[i - 1]);
    for (; along < leg.mag(); along += STEP) points.push(line[i - 1].add(leg.unit().mult(along)));
    along -= leg.mag();
  }
  return points;
}

/** Every nearly straight run of that many steps, those in the middle of the road first. */
function straightRuns(points: Point[], steps: number): Point[][] {
  const middle = (points.length - steps) / 2;
  return [...points.slice(steps).keys()]
    .filter((i) => points[i].dist(points[i + steps]) >= steps * STEP * MIN_STRAIGHTNESS)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))
    .map((i) => points.slice(i, i + steps + 1));
}

function labelAlong(run: Point[], text: string, { font, fill, stroke }: TextStyle): Label {
  const span = run[run.length - 1].sub(run[0]);
  return {
    anchor: run[0].add(span.div(2)),
    bboxes: run.map(boxAround),
    deduplicationKey: text,
    deduplicationDistance: REPEAT_AFTER,
    draw(context) {
      context.rotate(Math.atan(span.y / span.x));
      context.font = font;
      context.textAlign = "center";
      context.textBaseline = "middle";
      context.lineWidth = HALO_WIDTH;
      context.strokeStyle = stroke;
      context.strokeText(text, 0, 0);
      context.fillStyle = fill;
      context.fillText(text, 0, 0);
    },
  };
}

function boxAround({ x, y }: Point): Bbox {
  return {
    minX: x - HALF_HEIGHT,
    minY: y - HALF_HEIGHT,
    maxX: x + HALF_HEIGHT,
    maxY: y + HALF_HEIGHT,
  };
}
