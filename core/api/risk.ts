import { emptyRequestSchema, type EmptyRequest, type Endpoint } from "./endpoint";

/** The app calls this as it starts to listen, so that a deploy needs no step of its own. */
export const refreshRiskZones: Endpoint<EmptyRequest, void> = {
  name: "refreshRiskZones",
  request: emptyRequestSchema,
};
