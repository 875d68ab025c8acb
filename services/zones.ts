import { deleteDoc, doc, updateDoc } from "firebase/firestore";
import { saveZone, type SaveZoneRequest } from "@/core/api/zones";
import { fromZoneDocument } from "@/core/zones/storedZone";
import type { AvoidZone } from "@/core/zones/types";
import { refuse, type Backend } from "./backend";
import { watchOwned, type WatchOwned } from "./watchOwned";

export type ZoneChange = Pick<AvoidZone, "name"> | Pick<AvoidZone, "enabled">;

/** Each write settles only once the server has taken or refused it. */
export interface ZoneService {
  watch: WatchOwned<AvoidZone>;
  save(request: SaveZoneRequest): Promise<AvoidZone>;
  change(id: string, change: ZoneChange): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createZoneService(backend: Backend): ZoneService {
  const zones = backend.collection("avoidZones");
  return {
    watch: watchOwned(zones, fromZoneDocument),
    save: (request) => backend.call(saveZone, request),
    change: (id, change) => updateDoc(doc(zones, id), change).catch(refuse),
    remove: (id) => deleteDoc(doc(zones, id)).catch(refuse),
  };
}
