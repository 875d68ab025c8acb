import type { RiskZone } from "./types";

// About a metre.
const DECIMALS = 5;

/** Firestore stores no nested arrays, so the polygon goes in as text. */
export type StoredRiskZone = Omit<RiskZone, "polygon"> & { polygon: string };

export function toStoredZone(zone: RiskZone): StoredRiskZone {
  const polygon = JSON.stringify(zone.polygon, (_key, value) =>
    typeof value === "number" ? Number(value.toFixed(DECIMALS)) : value,
  );
  return { ...zone, polygon };
}

export function fromStoredZone(stored: StoredRiskZone): RiskZone {
  return { ...stored, polygon: JSON.parse(stored.polygon) };
}
