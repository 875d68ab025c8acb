import { useMemo } from "react";
import { otherLines, routeLines } from "@/components/map/routeDrawing";
import { lineBetween, type Track } from "@/core/guidance/track";
import type { Span, Stretch } from "@/core/routing/types";
import { useColors } from "@/hooks/useColors";
import type { Colors } from "@/lib/theme";
import type { MapLine } from "@/providers/map";
import type { ActiveDrive } from "@/store/driveStore";

const PIECE_M = 1000;
const ARMS_LENGTH_SCALE = 1.5;

/** What is left of the route. It is drawn in two pieces, so that a fix redraws only the near one. */
export function useDriveLines({ guidance, detour }: ActiveDrive): MapLine[] {
  const colors = useColors();
  const {
    track,
    alongM,
    route: { stretches },
  } = guidance;
  const splitM = Math.min(track.lengthM, (Math.floor(alongM / PIECE_M) + 2) * PIECE_M);

  const wayAround = useMemo(
    () => (detour ? otherLines(detour.track.line, colors).map(widen) : []),
    [detour, colors],
  );
  const far = useMemo(
    () => piece(track, stretches, { fromM: splitM, toM: track.lengthM }, colors),
    [track, stretches, splitM, colors],
  );
  return useMemo(() => {
    const near = piece(track, stretches, { fromM: alongM, toM: splitM }, colors);
    // Both outlines go under both fills, which hides the joint.
    return [...wayAround, ...[...far, ...near].sort((a, b) => b.width - a.width)];
  }, [wayAround, far, track, stretches, alongM, splitM, colors]);
}

function piece(
  track: Track,
  allStretches: Stretch[],
  { fromM, toM }: Span,
  colors: Colors,
): MapLine[] {
  if (toM <= fromM) return [];
  const stretches = allStretches
    .filter((stretch) => stretch.toM > fromM && stretch.fromM < toM)
    .map((stretch) => ({
      ...stretch,
      fromM: Math.max(0, stretch.fromM - fromM),
      toM: stretch.toM - fromM,
    }));
  return routeLines({ line: lineBetween(track, fromM, toM), stretches }, colors).map(widen);
}

function widen(line: MapLine): MapLine {
  return { ...line, width: line.width * ARMS_LENGTH_SCALE };
}
