import { fromDocument, toDocument } from "../documents";
import type { AvoidZone } from "./types";

// Firestore holds no nested arrays, so the shape is stored as JSON text.

export function toZoneDocument(zone: AvoidZone): Record<string, unknown> {
  return toDocument({ ...zone, shape: JSON.stringify(zone.shape) });
}

export function fromZoneDocument(snapshot: Parameters<typeof fromDocument>[0]): AvoidZone {
  const stored = fromDocument<Omit<AvoidZone, "shape"> & { shape: string }>(snapshot);
  return { ...stored, shape: JSON.parse(stored.shape) };
}
