import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { z } from "zod";
import { latSchema, lngLatSchema, lngSchema } from "@/core/geo/schemas";
import type { Bounds, LngLat } from "@/core/geo/types";
import { circleAt, drawingOf, type Drawing } from "@/core/zones/drawing";
import { MAX_ZONES, TOO_MANY_ZONES } from "@/core/zones/schemas";
import { useGate } from "@/hooks/account/useGate";
import { useConnectionStore } from "@/store/connectionStore";
import { showToast } from "@/store/toastStore";
import { useZoneStore } from "@/store/zoneStore";

/** A saved zone, a new circle at a point, or an empty drawing over a part of the map. */
type EditorLink = { id: string } | { at: LngLat } | { view: Bounds };

export interface EditorStart {
  zoneId: string;
  drawing: Drawing;
  view?: Bounds;
}

const numbers = z.string().transform((text): unknown => text.split(",").map(Number));
const boundsSchema = z.tuple([lngSchema, latSchema, lngSchema, latSchema]);
const linkSchema = z
  .object({ id: z.string(), at: numbers.pipe(lngLatSchema), view: numbers.pipe(boundsSchema) })
  .partial()
  // Any app can open this screen's address. A garbled one opens an empty editor.
  .catch({});

/** Opens the editor, or says why nothing drawn there could be saved. */
export function useOpenEditor(): (link: EditorLink) => void {
  const { requirePremium } = useGate();
  return (link) => {
    if (useConnectionStore.getState().isOnline) requirePremium("zones", () => open(link));
    else showToast("Drawing a zone needs a connection.");
  };
}

function open(link: EditorLink): void {
  const isFull = useZoneStore.getState().zones.length >= MAX_ZONES;
  if (isFull && !("id" in link)) return showToast(TOO_MANY_ZONES);
  const [[name, value]] = Object.entries(link);
  router.navigate({ pathname: "/zone", params: { [name]: String(value) } });
}

/** What the editor was opened on. Later changes from other devices leave it alone. */
export function useEditorStart(): EditorStart {
  const params = useLocalSearchParams();
  const [start] = useState((): EditorStart => {
    const { id, at = null, view } = linkSchema.parse(params);
    const zone = useZoneStore.getState().zones.find((saved) => saved.id === id);
    if (zone) return { zoneId: zone.id, drawing: drawingOf(zone.shape) };
    return { zoneId: randomUUID(), drawing: circleAt(at), view };
  });
  return start;
}
