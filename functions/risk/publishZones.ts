import type { Transaction } from "firebase-admin/firestore";
import { toDocument } from "@/core/documents";
import { PUBLISHED_FIGURES } from "@/core/risk/publishedFigures";
import { toStoredZone } from "@/core/risk/storedZone";
import type { CrimeFigures } from "@/core/risk/types";
import { zonesFrom } from "@/core/risk/zones";
import { collection, firestore } from "../platform/firebase";
import type { MetroData } from "../platform/metroData";
import {
  editionOf,
  figuresInForce,
  importedFigures,
  statisticsRef,
  type Statistics,
} from "./figures";

/** Changes what routes use and what maps show together. */
export async function publishZones(
  transaction: Transaction,
  metro: MetroData,
  imported: CrimeFigures | null,
): Promise<void> {
  const figures = imported ?? PUBLISHED_FIGURES;
  const zones = zonesFrom(metro.json("precincts"), figures);

  const earlier = await transaction.get(collection("riskZones").select());
  for (const { id, ref } of earlier.docs) {
    if (!zones.some((zone) => zone.id === id)) transaction.delete(ref);
  }
  for (const zone of zones) {
    transaction.set(collection("riskZones").doc(zone.id), toDocument(toStoredZone(zone)));
  }
  const statistics: Statistics = { imported, zonesEdition: editionOf(metro, figures) };
  transaction.set(statisticsRef(), statistics);
}

/** Fills an empty database, and follows a deploy. Otherwise it costs one read and takes no lock. */
export async function publishZonesIfStale(metro: MetroData): Promise<void> {
  const statistics = await statisticsRef().get();
  if (statistics.get("zonesEdition") === editionOf(metro, figuresInForce(statistics))) return;
  await firestore.runTransaction(async (transaction) => {
    const imported = importedFigures(await transaction.get(statisticsRef()));
    await publishZones(transaction, metro, imported);
  });
}
