import { selectionAsync } from "expo-haptics";
import { useCallback, useMemo, useReducer } from "react";
import { shapeOf, type Drawing } from "@/core/zones/drawing";
import { applyEdit, openEditor, type Edit, type Editor } from "@/core/zones/editor";
import { findProblem, type ShapeProblem } from "@/core/zones/problems";
import type { ZoneShape } from "@/core/zones/schemas";
import { useMetroStore } from "@/store/metroStore";

export interface ZoneEditing {
  editor: Editor;
  edit: (edit: Edit) => void;
  problem: ShapeProblem | null;
  /** Null while the drawing is empty or has a problem. */
  validShape: ZoneShape | null;
}

/** The drawing is judged when a finger lets go, not on every frame of a drag. */
export function useZoneEditor(start: Drawing): ZoneEditing {
  const [editor, dispatch] = useReducer(applyEdit, start, openEditor);
  const coverage = useMetroStore((metro) => metro.manifest?.coverage);
  const shape = useMemo(() => shapeOf(editor.drawing), [editor.drawing]);
  const problem = useMemo(() => shape && findProblem(shape, coverage), [shape, coverage]);

  const edit = useCallback((next: Edit): void => {
    if (next.type !== "drag" && next.type !== "slide") void selectionAsync();
    dispatch(next);
  }, []);

  return { editor, edit, problem, validShape: problem ? null : shape };
}
