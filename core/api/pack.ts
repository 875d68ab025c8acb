import type { PackManifest } from "../pack/manifest";
import { emptyRequestSchema, type EmptyRequest, type Endpoint } from "./endpoint";

/** Null while the server has no pack. */
export const describePack: Endpoint<EmptyRequest, PackManifest | null> = {
  name: "describePack",
  request: emptyRequestSchema,
};

/** An HTTP function: `/{sha256}` gives that part to a premium driver's ID token. */
export const PACK_PART_FUNCTION = "packPart";
