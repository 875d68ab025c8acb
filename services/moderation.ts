import { confirmCrimeImport, previewCrimeImport } from "@/core/api/crime";
import type { ImportConfirmation, PendingImport } from "@/core/api/crime";
import {
  listFlaggedReports,
  moderateReport,
  readFlaggedPhoto,
  type Ruling,
} from "@/core/api/moderation";
import type { Report } from "@/core/reports/types";
import type { Backend } from "./backend";

export interface ModerationService {
  listQueue(): Promise<Report[]>;
  /** Gives a data URI. */
  readPhoto(reportId: string): Promise<string>;
  rule(ruling: Ruling): Promise<void>;
  previewImport(csv: string): Promise<PendingImport>;
  confirmImport(confirmation: ImportConfirmation): Promise<void>;
}

export function createModerationService(backend: Backend): ModerationService {
  return {
    listQueue: () => backend.call(listFlaggedReports, {}),
    readPhoto: (reportId) => backend.call(readFlaggedPhoto, { reportId }),
    rule: (ruling) => backend.call(moderateReport, ruling),
    previewImport: (csv) => backend.call(previewCrimeImport, { csv }),
    confirmImport: (confirmation) => backend.call(confirmCrimeImport, confirmation),
  };
}
