import { readFileSync } from "node:fs";
import { join } from "node:path";
import { METRO_FILES, type MetroManifest } from "@/core/metro/files";
import { once } from "@/core/once";

/** The built metro files. Nothing is read until a function asks, to keep cold starts short. */
export interface MetroData {
  manifest(): MetroManifest;
  bytes(file: "roads" | "places"): Uint8Array;
  json<Value>(file: "precincts"): Value;
}

export function openMetroData(folder: string): MetroData {
  const pathOf = (file: keyof typeof METRO_FILES): string => join(folder, METRO_FILES[file]);
  const json = <Value>(file: keyof typeof METRO_FILES): Value =>
    JSON.parse(readFileSync(pathOf(file), "utf8"));
  return {
    manifest: once(() => json<MetroManifest>("manifest")),
    bytes: (file) => readFileSync(pathOf(file)),
    json,
  };
}
