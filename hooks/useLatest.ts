import { useEffect, useRef, type RefObject } from "react";

/** The newest value, for a callback or an effect that shouldn't start again when it changes. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
