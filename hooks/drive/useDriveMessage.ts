import { useAlertMessage } from "@/hooks/alerts/useAlertMessage";
import { useConnectionMessage } from "@/hooks/offline/useConnectionMessage";
import type { Message } from "@/lib/message";
import { changeDrive, type ActiveDrive } from "@/store/driveStore";

const SIGNAL_LOST: Message = {
  icon: "locate",
  tone: "warning",
  title: "GPS signal lost",
  detail: "Waiting for your precise location",
};

/** The most urgent thing to say under the manoeuvre. */
export function useDriveMessage({
  guidance,
  rerouteProblem,
  warning,
}: ActiveDrive): Message | null {
  const alert = useAlertMessage();
  const connection = useConnectionMessage();
  if (alert) return alert;
  if (!guidance.hasSignal) return SIGNAL_LOST;
  if (!rerouteProblem) return warning ? routeWarning(warning) : connection;
  return {
    icon: "refresh",
    tone: "danger",
    title: "Still trying for a new route",
    detail: connection?.tone === "warning" ? connection.title : rerouteProblem,
  };
}

function routeWarning(title: string): Message {
  return {
    icon: "alert-circle",
    tone: "danger",
    title,
    onDismiss: () => changeDrive({ warning: null }),
  };
}
