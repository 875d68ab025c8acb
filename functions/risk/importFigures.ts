import type { ImportConfirmation, PendingImport } from "@/core/api/crime";
import { previewImport } from "@/core/crime/preview";
import { readCrimeFile } from "@/core/crime/readCrimeFile";
import { Refusal } from "@/core/refusal";
import { monthAt } from "@/core/risk/period";
import { firestore } from "../platform/firebase";
import type { MetroData } from "../platform/metroData";
import { editionOf, figuresInForce, statisticsRef } from "./figures";
import { publishZones } from "./publishZones";

export async function prepareImport(metro: MetroData, csv: string): Promise<PendingImport> {
  const file = readCrimeFile(csv, Date.now());
  const current = figuresInForce(await statisticsRef().get());
  return {
    preview: previewImport(file, current, metro.json("precincts")),
    confirmation: { figures: file.figures, replaces: editionOf(metro, current) },
  };
}

export async function confirmImport(
  metro: MetroData,
  { figures, replaces }: ImportConfirmation,
): Promise<void> {
  if (figures.period.last >= monthAt(Date.now())) {
    throw new Refusal("invalid", "The figures' period hasn't ended yet.");
  }
  await firestore.runTransaction(async (transaction) => {
    const inForce = editionOf(metro, figuresInForce(await transaction.get(statisticsRef())));
    const isRepeat = inForce === editionOf(metro, figures);
    if (inForce !== replaces && !isRepeat) {
      throw new Refusal("invalid", "The zones changed after this preview. Choose the file again.");
    }
    await publishZones(transaction, metro, figures);
  });
}
