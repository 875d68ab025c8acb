import type { ConnectionService } from "@/services/connection";

export const browserConnection: ConnectionService = {
  watch(onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    window.addEventListener("online", report, { signal: watching.signal });
    window.addEventListener("offline", report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
