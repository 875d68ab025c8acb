import { monthOf, type Period } from "../risk/period";
import { PUBLISHED_FIGURES } from "../risk/publishedFigures";
import { nameFinder, simplifyName } from "./names";

/** The metro's police precincts, as SAPS spells them. */
export const PRECINCT_NAMES = Object.keys(PUBLISHED_FIGURES.crimes);

/** Stations newer than the published outlines count under the precinct they were split from. */
const NEW_STATIONS = [{ name: "Makhaza", splitFrom: "Harare", firstFigures: monthOf(2024, 4) }];

const STATION_NAMES = [...PRECINCT_NAMES, ...NEW_STATIONS.map(({ name }) => name)];

const PROVINCE_SPELLINGS = /^(westerncape(province)?|weskaap|wcape|wc|zawc)$/;

const findBySpelling = nameFinder<string>({
  ...Object.fromEntries(STATION_NAMES.map((name) => [name, []])),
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
  return NEW_STATIONS.find(({ name }) => name === station)?.splitFrom ?? station;
}

/** The stations that a file about the period must have. */
export function stationsOpenIn({ last }: Period): string[] {
  const opened = NEW_STATIONS.filter(({ firstFigures }) => firstFigures <= last);
  return [...PRECINCT_NAMES, ...opened.map(({ name }) => name)];
}

export function isMetroProvince(text: string): boolean {
  return PROVINCE_SPELLINGS.test(simplifyName(text));
}
