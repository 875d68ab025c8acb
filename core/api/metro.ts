import type { MetroManifest } from "../metro/files";
import { emptyRequestSchema, type EmptyRequest, type Endpoint } from "./endpoint";

export const describeMetro: Endpoint<EmptyRequest, MetroManifest> = {
  name: "describeMetro",
  request: emptyRequestSchema,
};
