import type { LngLat } from "../geo/types";
import {
  EMPTY_POLYGON,
  insertCorner,
  nearestAllowedRadiusM,
  otherKindOf,
  placeForCorner,
  shapeOf,
  type Drawing,
} from "./drawing";
import { moveHandle, type Handle } from "./handles";
import { MAX_CORNERS } from "./schemas";

export interface Editor {
  drawing: Drawing;
  /** Earlier drawings, oldest first. */
  past: Drawing[];
  selectedCorner: number | null;
  /** While a finger holds a handle: the drawing that letting go would give. */
  drag: { handle: Handle; drawing: Drawing } | null;
  /** One slide of the radius is one step to undo. */
  isSliding: boolean;
  /** The last tap asked for one corner more than a zone can have. */
  wasCornerRefused: boolean;
}

export type Edit =
  | { type: "tapMap"; at: LngLat }
  | { type: "tapHandle"; handle: Handle }
  | { type: "drag"; handle: Handle; to: LngLat }
  | { type: "slide"; radiusM: number }
  | { type: "chooseKind"; kind: Drawing["kind"] }
  | { type: "letGo" | "cancelDrag" | "removeCorner" | "clear" | "undo" };

export function openEditor(drawing: Drawing, past: Drawing[] = []): Editor {
  return {
    drawing,
    past,
    selectedCorner: null,
    drag: null,
    isSliding: false,
    wasCornerRefused: false,
  };
}

export function hasChanges({ drawing, past }: Editor): boolean {
  return past.length > 0 && (shapeOf(drawing) !== null || shapeOf(past[0]) !== null);
}

export function applyEdit(editor: Editor, edit: Edit): Editor {
  const { drawing, past } = editor;
  switch (edit.type) {
    case "tapMap":
      return tapMap(editor, edit.at);
    case "tapHandle":
      return tapHandle(editor, edit.handle);
    case "drag":
      return drag(editor, edit.handle, edit.to);
    case "slide":
      return editor.drag ? editor : slide(editor, nearestAllowedRadiusM(edit.radiusM));
    case "letGo":
      return letGo(editor);
    case "cancelDrag":
      return { ...editor, drag: null };
    case "chooseKind":
      return edit.kind === drawing.kind ? editor : step(editor, otherKindOf(drawing));
    case "removeCorner":
      return removeCorner(editor);
    case "clear":
      return step(editor, EMPTY_POLYGON);
    case "undo":
      return past.length > 0 ? openEditor(past[past.length - 1], past.slice(0, -1)) : editor;
  }
}

/** A change that one undo takes back. */
function step(editor: Editor, drawing: Drawing, selectedCorner: number | null = null): Editor {
  return { ...openEditor(drawing, [...editor.past, editor.drawing]), selectedCorner };
}

function tapMap(editor: Editor, at: LngLat): Editor {
  const { drawing } = editor;
  if (drawing.kind === "Circle") return step(editor, { ...drawing, centre: at });
  if (drawing.corners.length >= MAX_CORNERS) return { ...editor, wasCornerRefused: true };
  const index = placeForCorner(drawing, at);
  return step(editor, insertCorner(drawing, index, at), index);
}

function tapHandle(editor: Editor, handle: Handle): Editor {
  if (handle.kind === "midpoint") return letGo(drag(editor, handle, handle.at));
  return handle.kind === "corner" ? { ...editor, selectedCorner: handle.index } : editor;
}

function drag(editor: Editor, handle: Handle, to: LngLat): Editor {
  return { ...editor, drag: { handle, drawing: moveHandle(editor.drawing, handle, to) } };
}

function slide(editor: Editor, radiusM: number): Editor {
  if (editor.drawing.kind !== "Circle" || editor.drawing.radiusM === radiusM) return editor;
  const drawing = { ...editor.drawing, radiusM };
  return editor.isSliding ? { ...editor, drawing } : { ...step(editor, drawing), isSliding: true };
}

function letGo(editor: Editor): Editor {
  if (!editor.drag) return { ...editor, isSliding: false };
  const { handle, drawing } = editor.drag;
  return step(editor, drawing, drawing.kind === "Polygon" ? handle.index : null);
}

function removeCorner(editor: Editor): Editor {
  const { drawing, selectedCorner } = editor;
  if (drawing.kind !== "Polygon" || selectedCorner === null) return editor;
  const corners = drawing.corners.filter((_, index) => index !== selectedCorner);
  return step(editor, { ...drawing, corners });
}
