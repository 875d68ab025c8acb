/** A name without its case, spaces and punctuation, which differ from publisher to publisher. */
export function simplifyName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}

/** Finds a name by itself or by any of its other spellings. */
export function nameFinder<Name extends string>(
  spellings: Record<Name, string[]>,
): (text: string) => Name | undefined {
  const names = new Map<string, Name>();
  for (const name of Object.keys(spellings) as Name[]) {
    for (const spelling of [name, ...spellings[name]]) names.set(simplifyName(spelling), name);
  }
  return (text) => names.get(simplifyName(text));
}
