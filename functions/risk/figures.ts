import { createHash } from "node:crypto";
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";
import { PRECINCT_NAMES } from "@/core/crime/stations";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import type { CrimeFigures } from "@/core/risk/types";
import { collection } from "../platform/firebase";
import type { MetroData } from "../platform/metroData";

export interface Statistics {
  imported: CrimeFigures | null;
  /** The edition that the `riskZones` collection holds. */
  zonesEdition: string;
}

export function statisticsRef(): DocumentReference {
  return collection("crimeStatistics").doc("current");
}

/** An import made before a release added a precinct no longer counts. */
export function importedFigures(statistics: DocumentSnapshot): CrimeFigures | null {
  const imported: CrimeFigures | null = statistics.get("imported") ?? null;
  return imported && PRECINCT_NAMES.every((name) => name in imported.crimes) ? imported : null;
}

export function figuresInForce(statistics: DocumentSnapshot): CrimeFigures {
  return importedFigures(statistics) ?? PUBLISHED_FIGURES;
}

/** Changes whenever the outlines or the figures do. */
export function editionOf(metro: MetroData, { period, crimes }: CrimeFigures): string {
  const totals = PRECINCT_NAMES.map((name) => crimes[name]);
  return createHash("sha256")
    .update([metro.manifest().version, period.last, ...totals].join())
    .digest("hex");
}
