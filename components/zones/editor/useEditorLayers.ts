import { useMemo } from "react";
import { chosenLines, otherLines } from "@/components/map/routeDrawing";
import { shapeOf } from "@/core/zones/drawing";
import { handlesOf, type Handle } from "@/core/zones/handles";
import { MIN_CORNERS } from "@/core/zones/schemas";
import { useColors } from "@/hooks/useColors";
import type { DetourPreview } from "@/hooks/zones/useDetour";
import { useOwnZoneAreas, zoneArea } from "@/hooks/zones/useOwnZoneAreas";
import type { ZoneEditing } from "@/hooks/zones/useZoneEditor";
import type { MapArea, MapLine, MapPin } from "@/providers/map";
import { crossingPin, handlePin } from "./handlePins";

/** The drawing, over the other zones. With a problem it is hollow: a red fill means high risk. */
export function useEditorAreas(zoneId: string, { editor, problem }: ZoneEditing): MapArea[] {
  const colors = useColors();
  const otherAreas = useOwnZoneAreas(zoneId);
  const { drawing } = editor.drag ?? editor;
  const isSound = problem === null || editor.drag !== null;
  const color = isSound ? colors.zone : colors.danger;
  return useMemo(() => {
    const shape = shapeOf(drawing);
    const isOpen = drawing.kind === "Polygon" && drawing.corners.length < MIN_CORNERS;
    if (!shape || isOpen) return otherAreas;
    return [...otherAreas, zoneArea({ id: zoneId, shape, enabled: isSound }, color, true)];
  }, [otherAreas, zoneId, drawing, isSound, color]);
}

/** The trip before and after, and the first edge of a polygon that has no area to draw yet. */
export function useEditorLines({ editor }: ZoneEditing, detour: DetourPreview): MapLine[] {
  const colors = useColors();
  const { withoutZone, withZone = withoutZone } = detour;
  const { drawing } = editor.drag ?? editor;
  const firstEdge = drawing.kind === "Polygon" && drawing.corners.length === 2 && drawing.corners;
  return useMemo(
    () => [
      ...(withoutZone ? otherLines(withoutZone.line, colors) : []),
      ...(withZone ? chosenLines(withZone.line, colors) : []),
      ...(firstEdge ? [{ points: firstEdge, color: colors.zone, width: 3.5 }] : []),
    ],
    [withoutZone, withZone, firstEdge, colors],
  );
}

/** During a drag only the held pin is new, so that a hundred corners cost no more than three. */
export function useEditorPins({ editor, problem }: ZoneEditing, handles: Handle[]): MapPin[] {
  const { drag, selectedCorner } = editor;
  const held = drag?.handle;
  const restingPins = useMemo(() => {
    const isCorner = (handle: Handle): boolean => handle.kind === "corner";
    if (held) {
      const others = handles.filter((handle) => isCorner(handle) && handle.at !== held.at);
      return others.map((corner) => handlePin(corner, "resting"));
    }
    const pins = handles.map((handle) =>
      handlePin(
        handle,
        isCorner(handle) && handle.index === selectedCorner ? "selected" : "resting",
      ),
    );
    return problem?.at ? [...pins, crossingPin(problem.at)] : pins;
  }, [handles, held, selectedCorner, problem]);

  return useMemo(() => {
    if (!drag) return restingPins;
    return [...restingPins, handlePin(handlesOf(drag.drawing)[drag.handle.index], "held")];
  }, [restingPins, drag]);
}
