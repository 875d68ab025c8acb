import { useEffect, useMemo } from "react";
import { SECOND_MS } from "@/core/time";
import type { Message } from "@/lib/message";
import { REPORT_LOOKS } from "@/lib/reportLooks";
import { dismissAlert, openAlert, useShownAlertStore } from "@/store/alertStore";

const SHOWN_MS = 20 * SECOND_MS;

/** The alert that has just arrived, for a banner. */
export function useAlertMessage(): Message | null {
  const alert = useShownAlertStore(({ inBanner }) => inBanner);

  useEffect(() => {
    if (!alert) return;
    const timer = setTimeout(dismissAlert, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  return useMemo(() => {
    if (!alert) return null;
    const { icon, tone } = REPORT_LOOKS[alert.type];
    const action = { label: "View", onPress: (): void => openAlert(alert) };
    return {
      icon,
      tone,
      title: alert.title,
      detail: alert.detail,
      action,
      onDismiss: dismissAlert,
    };
  }, [alert]);
}
