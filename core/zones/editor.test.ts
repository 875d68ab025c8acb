import * as fc from "fast-check";
import { at, HOME, SQUARE, star, VIEWPORT } from "@/tests/support/zones";
import { distanceM } from "../geo/measure";
import { circleAt, drawingOf, EMPTY_POLYGON, shapeOf } from "./drawing";
import { applyEdit, hasChanges, openEditor } from "./editor";
import { polygonOf } from "./geometry";
import { handlesOf, midpointsOf } from "./handles";
import { projectionOf } from "./projection";
import { zoneShapeSchema } from "./schemas";

const CIRCLE = circleAt(HOME);
const SAVED_SQUARE = drawingOf(polygonOf(SQUARE));
const [CENTRE, EDGE] = handlesOf(CIRCLE);
const CORNERS = handlesOf(SAVED_SQUARE);
const MIDPOINTS = midpointsOf(SAVED_SQUARE, projectionOf(VIEWPORT));

const edited = (drawing, ...edits) => edits.reduce(applyEdit, openEditor(drawing));
const tap = (point) => ({ type: "tapMap", at: point });
const tapHandle = (handle) => ({ type: "tapHandle", handle });
const drag = (handle, to) => ({ type: "drag", handle, to });
const slide = (radiusM) => ({ type: "slide", radiusM });
const choose = (kind) => ({ type: "chooseKind", kind });
const LET_GO = { type: "letGo" };
const UNDO = { type: "undo" };

describe("a circle", () => {
  test("is placed by a tap", () => {
    expect(edited(circleAt(null), tap(HOME)).drawing).toEqual(CIRCLE);
  });

  test("keeps its size when its centre is dragged", () => {
    expect(edited(CIRCLE, drag(CENTRE, at(90, 0)), LET_GO).drawing).toEqual(circleAt(at(90, 0)));
  });

  test("is sized by its edge handle, which follows the finger round", () => {
    const { drawing } = edited(CIRCLE, drag(EDGE, at(0, -803)), LET_GO);
    expect(drawing).toMatchObject({ radiusM: 800, edgeBearingDeg: 180 });
  });

  test("stays between 100 and 2000 m", () => {
    expect(edited(CIRCLE, drag(EDGE, at(5, 0)), LET_GO).drawing.radiusM).toBe(100);
    expect(edited(CIRCLE, drag(EDGE, at(9000, 0)), LET_GO).drawing.radiusM).toBe(2000);
  });

  test("becomes a polygon with its corners on the old edge", () => {
    const { corners } = edited(CIRCLE, choose("Polygon")).drawing;
    expect(corners.map((corner) => Math.round(distanceM(HOME, corner)))).toEqual(
      Array(6).fill(500),
    );
  });
});

describe("a polygon", () => {
  test("is traced in the order of the taps", () => {
    const notched = [...SQUARE, at(300, 0)];
    expect(edited(EMPTY_POLYGON, ...notched.map(tap)).drawing.corners).toEqual(notched);
  });

  test("that was saved takes a tapped corner into its nearest edge", () => {
    const { corners } = edited(SAVED_SQUARE, tap(at(600, 0))).drawing;
    expect(corners).toEqual([SQUARE[0], SQUARE[1], at(600, 0), SQUARE[2], SQUARE[3]]);
  });

  test("gains one corner from a midpoint, however long it is pulled", () => {
    const pull = [drag(MIDPOINTS[0], at(0, 500)), drag(MIDPOINTS[0], at(0, 700)), LET_GO];
    const { corners } = edited(SAVED_SQUARE, ...pull).drawing;
    expect(corners).toEqual([SQUARE[0], at(0, 700), ...SQUARE.slice(1)]);
  });

  test("loses the corner that was tapped before Remove", () => {
    const { drawing } = edited(SAVED_SQUARE, tapHandle(CORNERS[1]), { type: "removeCorner" });
    expect(drawing.corners).toEqual([SQUARE[0], SQUARE[2], SQUARE[3]]);
  });

  test("of a hundred corners refuses another", () => {
    const full = drawingOf(star(100));
    expect(edited(full, tap(HOME))).toMatchObject({ drawing: full, wasCornerRefused: true });
  });

  test("becomes a circle that holds its corners", () => {
    expect(edited(SAVED_SQUARE, choose("Circle")).drawing.radiusM).toBe(570);
  });
});

test("a whole drag is one step to undo", () => {
  const moves = [drag(CORNERS[0], at(-500, 500)), drag(CORNERS[0], at(-600, 600)), LET_GO];
  expect(edited(SAVED_SQUARE, ...moves, UNDO).drawing).toEqual(SAVED_SQUARE);
});

test("each slide of the radius is one step to undo", () => {
  const slides = [slide(600), slide(700), LET_GO, slide(800), slide(900), LET_GO];
  expect(edited(CIRCLE, ...slides, UNDO).drawing.radiusM).toBe(700);
});

test("the slider leaves a drag of the edge alone", () => {
  const moves = [drag(EDGE, at(700, 0)), slide(600), LET_GO];
  expect(edited(CIRCLE, ...moves)).toMatchObject({ drawing: { radiusM: 700 }, past: [CIRCLE] });
});

test("a cancelled drag changes nothing", () => {
  const editor = edited(SAVED_SQUARE, drag(MIDPOINTS[0], HOME), { type: "cancelDrag" }, LET_GO);
  expect(editor).toEqual(openEditor(SAVED_SQUARE));
});

test("there is nothing to lose until something is drawn, or once all is undone", () => {
  expect(hasChanges(edited(circleAt(null), choose("Polygon")))).toBe(false);
  expect(hasChanges(edited(CIRCLE, slide(900)))).toBe(true);
  expect(hasChanges(edited(CIRCLE, slide(900), UNDO))).toBe(false);
});

describe("after any edits", () => {
  const metres = fc.integer({ min: -4000, max: 4000 });
  const anyEdit = fc.record({
    type: fc.constantFrom(
      "tapMap",
      "tapHandle",
      "drag",
      "slide",
      "chooseKind",
      "letGo",
      "cancelDrag",
      "removeCorner",
      "clear",
      "undo",
    ),
    kind: fc.constantFrom("Circle", "Polygon"),
    at: fc.tuple(metres, metres).map(([east, north]) => at(east, north)),
    radiusM: metres,
    pick: fc.nat(),
  });

  function applyToSomeHandle(editor, edit) {
    const { drawing } = editor;
    const handles = [...handlesOf(drawing), ...midpointsOf(drawing, projectionOf(VIEWPORT))];
    const handle = handles[edit.pick % handles.length];
    return applyEdit(editor, handle ? { ...edit, handle, to: edit.at } : tap(edit.at));
  }

  const anyEditor = fc
    .array(anyEdit, { maxLength: 60, size: "max" })
    .map((edits) => edits.reduce(applyToSomeHandle, openEditor(SAVED_SQUARE)));

  test("undo leads back to the start", () => {
    const undoesAll = (editor) => {
      const undone = editor.past.map(() => UNDO).reduce(applyEdit, editor);
      expect(undone.drawing).toEqual(drawingOf(polygonOf(SQUARE)));
    };
    fc.assert(fc.property(anyEditor, undoesAll), { seed: 3 });
  });

  test("the shape is within the limits that the server sets", () => {
    const isWellFormed = ({ drawing }) =>
      zoneShapeSchema.nullable().safeParse(shapeOf(drawing)).success;
    fc.assert(fc.property(anyEditor, isWellFormed), { seed: 4 });
  });
});
