import type { Area } from "../geo/types";

/** What the data build writes, and the functions and the offline pack carry. */
export const METRO_FILES = {
  manifest: "manifest.json",
  roads: "roads.bin",
  places: "places.bin",
  precincts: "precincts.json",
} as const;

export interface MetroManifest {
  /** Changes whenever any built file does. */
  version: string;
  /** Hand-sketched roads, which are marked on screen and can't be deployed. */
  isSample: boolean;
  coverage: Area;
}
