import { randomUUID } from "node:crypto";
import { createReport } from "@/core/reports/filing";

/** In Claremont, which the sample metro covers too. */
export const SPOT = [18.4652, -33.981];

/** What a phone sends. */
export function newReport({ at = SPOT, ...fields } = {}) {
  const [lng, lat] = at;
  return {
    id: randomUUID(),
    type: "incident",
    lng,
    lat,
    note: "",
    photo: null,
    createdAt: Date.now(),
    ...fields,
  };
}

/** What the server stores. */
export function aReport({ at = SPOT, ...fields } = {}) {
  const sent = newReport({ at, ...fields });
  return { ...createReport(sent, sent.createdAt), ...fields };
}
