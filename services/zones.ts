import { deleteDoc, doc, onSnapshot, query, updateDoc, where } from "firebase/firestore";
import { saveZone, type SaveZoneRequest } from "@/core/api/zones";
import type { Refusal } from "@/core/refusal";
import { fromZoneDocument } from "@/core/zones/storedZone";
import type { AvoidZone } from "@/core/zones/types";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

export type ZoneChange = Pick<AvoidZone, "name"> | Pick<AvoidZone, "enabled">;

/** Each write settles only once the server has taken or refused it. */
export interface ZoneService {
  watch(
    userId: string,
    onZones: (zones: AvoidZone[]) => void,
    onError: (refusal: Refusal) => void,
  ): Unsubscribe;
  save(request: SaveZoneRequest): Promise<AvoidZone>;
  change(id: string, change: ZoneChange): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createZoneService(backend: Backend): ZoneService {
  const zones = backend.collection("avoidZones");
  const refuse = (error: unknown): never => {
    throw toRefusal(error);
  };
  return {
    watch: (userId, onZones, onError) =>
      onSnapshot(
        query(zones, where("userId", "==", userId)),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          // Started offline, Firestore's cache is empty, and would wipe the phone's own copy.
          if (!metadata.fromCache) onZones(docs.map(fromZoneDocument));
        },
        (error) => onError(toRefusal(error)),
      ),
    save: (request) => backend.call(saveZone, request),
    change: (id, change) => updateDoc(doc(zones, id), change).catch(refuse),
    remove: (id) => deleteDoc(doc(zones, id)).catch(refuse),
  };
}
