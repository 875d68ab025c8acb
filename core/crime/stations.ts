import { PUBLISHED_FIGURES } from "../risk/publishedFigures";
import { nameFinder } from "./names";

/** The metro's police precincts, as SAPS spells them. */
export const PRECINCT_NAMES = Object.keys(PUBLISHED_FIGURES.crimes);

/** Stations newer than the published outlines count under the precinct they were split from. */
const SPLIT_FROM: Partial<Record<string, string>> = { Makhaza: "Harare" };

const findBySpelling = nameFinder<string>({
  ...Object.fromEntries([...PRECINCT_NAMES, ...Object.keys(SPLIT_FROM)].map((name) => [name, []])),
  Dieprivier: ["Diep River"],
  "Elsies River": ["Elsiesrivier"],
  Gugulethu: ["Guguletu"],
  Kuilsrivier: ["Kuils River"],
});

/** The metro station that the text names, if any. */
export function findStation(text: string): string | undefined {
  return findBySpelling(text.replace(/\b(saps|police station)\b/gi, ""));
}

export function precinctOf(station: string): string {
  return SPLIT_FROM[station] ?? station;
}
