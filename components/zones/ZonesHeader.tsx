import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { SheetHeader } from "@/components/ui/SheetHeader";
import { useDebounced } from "@/hooks/useDebounced";
import { useZoneStore, useZoneSyncStore } from "@/store/zoneStore";

// Most changes reach the server before this, and need no mention.
const SLOW_WRITE_MS = 700;

export function ZonesHeader({ onDraw }: { onDraw: () => void }): ReactElement {
  const zones = useZoneStore((state) => state.zones);
  const isWriting = useZoneSyncStore((sync) => sync.writesInFlight > 0);
  const isSlow = useDebounced(isWriting, SLOW_WRITE_MS) && isWriting;
  const count = `${zones.filter((zone) => zone.enabled).length} of ${zones.length} on`;
  return (
    <SheetHeader
      title="Avoid zones"
      subtitle={isSlow ? "Saving your change…" : count}
      trailing={<Button label="New zone" icon="add" size="small" onPress={onDraw} />}
    />
  );
}
