/** Lies beside the functions' bundle. */
export const PAGE_FILE = "viewer.json";

/** The whole viewer as one document, with the hashes by which its policy allows its parts. */
export interface BuiltPage {
  html: string;
  scriptHash: string;
  styleHash: string;
}
