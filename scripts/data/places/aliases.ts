import type { Feature } from "./features";
import { NICKNAMES } from "./localKnowledge";

const NAME_TAGS = [
  "name",
  "name:en",
  "name:af",
  "name:xh",
  "alt_name",
  "old_name",
  "short_name",
  "official_name",
  "loc_name",
  "brand",
];
const BRACKETS = /\s*\((.*)\)/;

export function aliasesOf({ name, tags }: Feature): string[] {
  const tagged = [name, ...NAME_TAGS.flatMap((tag) => tags[tag]?.split(";") ?? [])];
  const bracketed = name.match(BRACKETS)?.[1];
  // "(Site C)" and "(CTICC)" are names of their own; "(Bellville Campus)" is not.
  const standsAlone = bracketed && (tags.place || bracketed === bracketed.toUpperCase());
  return [
    ...tagged,
    ...(standsAlone ? [bracketed, withoutBrackets(name)] : []),
    ...tagged.flatMap((alias) => NICKNAMES.get(alias) ?? []),
  ];
}

export function withoutBrackets(name: string): string {
  return name.replace(BRACKETS, "");
}
