import type { Transaction } from "firebase-admin/firestore";
import type { SaveZoneRequest } from "@/core/api/zones";
import { Refusal } from "@/core/refusal";
import { MAX_ZONES, TOO_MANY_ZONES } from "@/core/zones/schemas";
import { fromZoneDocument, toZoneDocument } from "@/core/zones/storedZone";
import type { AvoidZone } from "@/core/zones/types";
import { collection, firestore } from "../platform/firebase";
import { zonesOf } from "./readZones";

export function writeZone(userId: string, request: SaveZoneRequest): Promise<AvoidZone> {
  const ref = collection("avoidZones").doc(request.id);
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(ref);
    const zone = stored.exists
      ? changedZone(fromZoneDocument(stored), userId, request)
      : await newZone(transaction, userId, request);
    transaction.set(ref, toZoneDocument(zone));
    return zone;
  });
}

function changedZone(zone: AvoidZone, userId: string, { name, shape }: SaveZoneRequest): AvoidZone {
  if (zone.userId !== userId) throw new Refusal("forbidden", "That zone isn't yours to change.");
  return { ...zone, name, shape };
}

async function newZone(
  transaction: Transaction,
  userId: string,
  { restore, ...drawn }: SaveZoneRequest,
): Promise<AvoidZone> {
  const { count } = (await transaction.get(zonesOf(userId).count())).data();
  if (count >= MAX_ZONES) throw new Refusal("limitReached", TOO_MANY_ZONES);

  const now = Date.now();
  const { enabled, createdAt } = restore ?? { enabled: true, createdAt: now };
  return { ...drawn, userId, enabled, createdAt: Math.min(createdAt, now) };
}
