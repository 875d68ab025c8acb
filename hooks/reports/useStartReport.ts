import type { LngLat } from "@/core/geo/types";
import { useGate } from "@/hooks/account/useGate";
import { startDraft } from "@/store/reportSheetStore";

/** Opens the Report sheet through the sign-in gate, at a point or at the current position. */
export function useStartReport(): (at?: LngLat) => void {
  const { requireSignIn } = useGate();
  return (at) => requireSignIn(() => startDraft(at));
}
