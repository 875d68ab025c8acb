import { z } from "zod";
import type { Report } from "../reports/types";
import { emptyRequestSchema, idSchema, type EmptyRequest, type Endpoint } from "./endpoint";

export const listFlaggedReports: Endpoint<EmptyRequest, Report[]> = {
  name: "listFlaggedReports",
  request: emptyRequestSchema,
};

/** Replies with a data URI, since the photo's public address is closed while its report is hidden. */
export const readFlaggedPhoto: Endpoint<{ reportId: string }, string> = {
  name: "readFlaggedPhoto",
  request: z.strictObject({ reportId: idSchema }),
};

const rulingSchema = z.strictObject({ reportId: idSchema, action: z.enum(["hide", "restore"]) });

export type Ruling = z.infer<typeof rulingSchema>;

export const moderateReport: Endpoint<Ruling, void> = {
  name: "moderateReport",
  request: rulingSchema,
};
