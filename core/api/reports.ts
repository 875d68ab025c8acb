import { z } from "zod";
import { latSchema, lngSchema } from "../geo/schemas";
import { REPORT_TYPES, VOTES, type FilingOutcome } from "../reports/types";
import { idSchema, type Endpoint } from "./endpoint";

export const MAX_NOTE_LENGTH = 280;

const MAX_PHOTO_BYTES = 300_000;
export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;

const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `A note can have ${MAX_NOTE_LENGTH} characters at most.`)
  .trim();

const photoSchema = z
  .string()
  .max(MAX_PHOTO_BASE64_LENGTH, "That photo is too large.")
  .pipe(z.base64());

const newReportSchema = z.strictObject({
  /** Random, and made on the phone, so that sending a report twice files it once. */
  id: idSchema,
  type: z.enum(REPORT_TYPES),
  lat: latSchema,
  lng: lngSchema,
  note: noteSchema,
  /** A JPEG. */
  photo: photoSchema.nullable(),
  createdAt: z.int().nonnegative(),
});

export type NewReport = z.infer<typeof newReportSchema>;

export interface Filing {
  outcome: FilingOutcome;
  /** The pin that the report became or was merged into. */
  reportId: string;
}

export const fileReport: Endpoint<NewReport, Filing> = {
  name: "fileReport",
  request: newReportSchema,
};

const voteRequestSchema = z.strictObject({ reportId: idSchema, vote: z.enum(VOTES) });

export const voteOnReport: Endpoint<z.infer<typeof voteRequestSchema>, void> = {
  name: "voteOnReport",
  request: voteRequestSchema,
};

const noteRequestSchema = z.strictObject({ reportId: idSchema, note: noteSchema });

export const editReportNote: Endpoint<z.infer<typeof noteRequestSchema>, void> = {
  name: "editReportNote",
  request: noteRequestSchema,
};

export const deleteReport: Endpoint<{ reportId: string }, void> = {
  name: "deleteReport",
  request: z.strictObject({ reportId: idSchema }),
};
