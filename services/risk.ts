import { onSnapshot } from "firebase/firestore";
import { refreshRiskZones } from "@/core/api/risk";
import { fromDocument } from "@/core/documents";
import type { Refusal } from "@/core/refusal";
import { fromStoredZone } from "@/core/risk/storedZone";
import type { RiskZone } from "@/core/risk/types";
import { toRefusal, type Backend, type Unsubscribe } from "./backend";

export interface RiskService {
  /** Has the server publish its zones, if a deploy has changed them. */
  refreshZones(): Promise<void>;
  /** Never gives an empty list, which would make the whole metro look clear. */
  watchZones(onZones: (zones: RiskZone[]) => void, onError: (error: Refusal) => void): Unsubscribe;
}

export function createRiskService(backend: Backend): RiskService {
  return {
    refreshZones: () => backend.call(refreshRiskZones, {}),
    watchZones: (onZones, onError) =>
      onSnapshot(
        backend.collection("riskZones"),
        ({ docs, metadata }) => {
          if (docs.length > 0) onZones(docs.map((doc) => fromStoredZone(fromDocument(doc))));
          else if (metadata.fromCache) onError(toRefusal(new Error("Firestore is out of reach.")));
        },
        (error) => onError(toRefusal(error)),
      ),
  };
}
