import { refreshRiskZones } from "@/core/api/risk";
import { adminFirestore } from "../admin";
import { callOverHttp } from "../callOverHttp";

/** Undoes any import in the emulators. */
export async function restorePublishedZones(): Promise<void> {
  await adminFirestore.doc("crimeStatistics/current").delete();
  await callOverHttp(refreshRiskZones, {});
}
