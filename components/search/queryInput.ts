import type { TextInputProps } from "react-native";
import { MAX_QUERY_LENGTH } from "@/core/api/places";

/** Autocorrect is off because it mangles local names, and the search forgives typos itself. */
export const QUERY_INPUT: TextInputProps = {
  autoCorrect: false,
  autoCapitalize: "none",
  enterKeyHint: "search",
  maxLength: MAX_QUERY_LENGTH,
};
