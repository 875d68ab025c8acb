import { toDocument } from "@/core/documents";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import { toStoredZone } from "@/core/risk/storedZone";
import type { CrimeFigures } from "@/core/risk/types";
import { zonesFrom } from "@/core/risk/zones";
import { collection, firestore } from "../platform/firebase";
import type { MetroData } from "../platform/metroData";
import { editionOf, importedFigures, statisticsRef, type Statistics } from "./figures";

/**
 * Brings the public zones in step with this deploy's outlines and the figures in force, or with
 * newly imported ones. One transaction changes both what routes use and what maps show.
 */
export async function publishZones(metro: MetroData, newImport?: CrimeFigures): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const before = await transaction.get(statisticsRef());
    const imported = newImport ?? importedFigures(before);
    const figures = imported ?? PUBLISHED_FIGURES;
    const zones = zonesFrom(metro.json("precincts"), figures);

    const published = await transaction.get(collection("riskZones").select());
    for (const { id, ref } of published.docs) {
      if (!zones.some((zone) => zone.id === id)) transaction.delete(ref);
    }
    for (const zone of zones) {
      transaction.set(collection("riskZones").doc(zone.id), toDocument(toStoredZone(zone)));
    }
    const after: Statistics = { imported, zonesEdition: editionOf(metro, figures) };
    transaction.set(statisticsRef(), after);
  });
}

/** Costs one read, and takes no lock, when nothing has changed. */
export async function publishZonesIfStale(metro: MetroData): Promise<void> {
  const statistics = await statisticsRef().get();
  const edition = editionOf(metro, importedFigures(statistics) ?? PUBLISHED_FIGURES);
  if (statistics.get("zonesEdition") !== edition) await publishZones(metro);
}
