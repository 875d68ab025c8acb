import { z } from "zod";
import { MAX_FILE_BYTES, TOO_LARGE_MESSAGE } from "../crime/fileLimit";
import type { ImportPreview } from "../crime/preview";
import { PRECINCT_NAMES } from "../crime/stations";
import { yearEnding } from "../risk/period";
import { MINUTE_MS } from "../time";
import type { Endpoint } from "./endpoint";

/** Long enough to upload the largest file over a slow mobile connection. */
export const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

const previewRequestSchema = z.strictObject({
  csv: z.string().max(MAX_FILE_BYTES, TOO_LARGE_MESSAGE),
});

const confirmationSchema = z.strictObject({
  figures: z.strictObject({
    period: z
      .strictObject({ first: z.uint32(), last: z.uint32() })
      .refine(({ first, last }) => first === yearEnding(last).first),
    crimes: z.record(z.enum(PRECINCT_NAMES), z.uint32().positive()),
  }),
  /** The edition of the zones that the preview was compared with. */
  replaces: z.string().max(64),
});

/** Handed back as it came, so that the file is uploaded only once. */
export type ImportConfirmation = z.infer<typeof confirmationSchema>;

export interface PendingImport {
  preview: ImportPreview;
  confirmation: ImportConfirmation;
}

export const previewCrimeImport: Endpoint<z.infer<typeof previewRequestSchema>, PendingImport> = {
  name: "previewCrimeImport",
  request: previewRequestSchema,
  timeoutMs: UPLOAD_TIMEOUT_MS,
};

export const confirmCrimeImport: Endpoint<ImportConfirmation, void> = {
  name: "confirmCrimeImport",
  request: confirmationSchema,
};
