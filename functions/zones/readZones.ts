import type { Query } from "firebase-admin/firestore";
import { fromZoneDocument } from "@/core/zones/storedZone";
import type { AvoidZone } from "@/core/zones/types";
import { collection } from "../platform/firebase";

export function zonesOf(userId: string): Query {
  return collection("avoidZones").where("userId", "==", userId);
}

/** All of a driver's zones, on or off. They still apply after premium lapses. */
export async function readZones(userId: string): Promise<AvoidZone[]> {
  return (await zonesOf(userId).get()).docs.map(fromZoneDocument);
}
