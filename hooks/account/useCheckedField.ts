import { useState } from "react";
import type { z } from "zod";

export interface CheckedField {
  /** For a TextField. */
  props: { value: string; error?: string; onChangeText: (text: string) => void };
  /** Gives the cleaned value, or null after showing what is wrong with it. */
  check: () => string | null;
}

/** A field that finds no fault until it is first submitted. */
export function useCheckedField(schema: z.ZodType<string>): CheckedField {
  const [value, onChangeText] = useState("");
  const [isChecked, setChecked] = useState(false);
  const result = schema.safeParse(value);
  return {
    props: { value, onChangeText, error: isChecked ? result.error?.issues[0].message : undefined },
    check() {
      setChecked(true);
      return result.data ?? null;
    },
  };
}
