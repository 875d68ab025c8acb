import { join } from "node:path";

export const ROOT = join(__dirname, "..");
export const BUILD_FOLDER = join(ROOT, "build");

// Asking for the sample leaves the real metro's files in place.
const SUFFIX = process.env.OMPAD_METRO === "sample" ? "-sample" : "";

export const METRO_FOLDER = join(BUILD_FOLDER, `metro${SUFFIX}`);

/** A small pack has streets only near the city centre, so that tests don't wait for every tile. */
export const IS_PACK_SMALL = process.env.OMPAD_PACK === "small";
export const PACK_FOLDER = join(BUILD_FOLDER, `pack${SUFFIX}${IS_PACK_SMALL ? "-small" : ""}`);
