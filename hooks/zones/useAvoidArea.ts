import type { LngLat } from "@/core/geo/types";
import { useOpenEditor } from "./useEditorLink";

/** Starts a circle at a point. */
export function useAvoidArea(): (at: LngLat) => void {
  const openEditor = useOpenEditor();
  return (at) => openEditor({ at });
}
