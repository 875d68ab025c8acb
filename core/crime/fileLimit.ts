import { Refusal } from "../refusal";

export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

export const TOO_LARGE_MESSAGE = `The file is larger than ${MAX_FILE_MB} MB. Remove other provinces or older years from it.`;

export function requireWithinLimit(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Refusal("invalid", TOO_LARGE_MESSAGE);
}
