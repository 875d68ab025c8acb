import { entersNewZone } from "@/core/guidance/exclusions";
import { zonesInForce } from "@/core/trip/planInput";
import type { Unsubscribe } from "@/services/backend";
import { activeDrive, changeDrive } from "@/store/driveStore";
import { useZoneStore } from "@/store/zoneStore";

/** A zone can be drawn across the route on another phone, or before a drive is resumed. */
export function watchOwnZones(): Unsubscribe {
  function check(): void {
    const active = activeDrive();
    if (!active) return;
    const zones = zonesInForce(useZoneStore.getState().zones, active.drive.request);
    changeDrive({ entersNewZone: entersNewZone(active.guidance, zones) });
  }
  check();
  return useZoneStore.subscribe(check);
}
