import { storeReports } from "./reportDocuments";
import { sampleReports } from "./sampleReports";

export async function seedReports(): Promise<void> {
  await storeReports(sampleReports(Date.now()));
}
