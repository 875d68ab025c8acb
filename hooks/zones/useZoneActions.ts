import { selectionAsync } from "expo-haptics";
import { useMemo } from "react";
import type { SaveZoneRequest } from "@/core/api/zones";
import { messageFor } from "@/core/refusal";
import type { AvoidZone } from "@/core/zones/types";
import { useServices } from "@/providers/services";
import type { ZoneChange, ZoneService } from "@/services/zones";
import { currentAccount } from "@/store/accountStore";
import { showError, showToast } from "@/store/toastStore";
import { showZones, trackWrite } from "@/store/zoneStore";

interface ZoneActions {
  save(request: SaveZoneRequest): Promise<void>;
  setEnabled(zone: AvoidZone, enabled: boolean): void;
  rename(zone: AvoidZone, name: string): void;
  remove(zone: AvoidZone): void;
}

/** All but `save` show at once. If the server refuses one, its next snapshot puts it back. */
export function useZoneActions(): ZoneActions {
  const { zones: service } = useServices();
  return useMemo(
    () => ({
      save: (request) => save(service, request),
      setEnabled(zone, enabled) {
        void selectionAsync();
        change(service, zone.id, { enabled });
      },
      rename: (zone, name) => change(service, zone.id, { name }),
      remove: (zone) => remove(service, zone),
    }),
    [service],
  );
}

function save(service: ZoneService, request: SaveZoneRequest): Promise<void> {
  const show = (saved: AvoidZone): void => {
    // The reply may come after its owner has signed out.
    if (saved.userId !== currentAccount().user?.id) return;
    showZones((zones) => [...zones.filter(({ id }) => id !== saved.id), saved]);
  };
  return trackWrite(service.save(request).then(show));
}

function change(service: ZoneService, id: string, fields: ZoneChange): void {
  showZones((zones) => zones.map((zone) => (zone.id === id ? { ...zone, ...fields } : zone)));
  trackWrite(service.change(id, fields)).catch(showError);
}

function remove(service: ZoneService, zone: AvoidZone): void {
  showZones((zones) => zones.filter(({ id }) => id !== zone.id));
  const removal = trackWrite(service.remove(zone.id)).catch(showError);
  // A restore that overtook the removal would be removed by it.
  const undo = (): void => void removal.then(() => restore(service, zone));
  showToast(`Deleted ${zone.name}`, { label: "Undo", onPress: undo });
}

function restore(service: ZoneService, zone: AvoidZone): void {
  const { id, name, shape, enabled, createdAt } = zone;
  save(service, { id, name, shape, restore: { enabled, createdAt } }).catch((error) =>
    showToast(`Couldn't bring back ${name}. ${messageFor(error)}`, {
      label: "Retry",
      onPress: () => restore(service, zone),
    }),
  );
}
