import { useEffect } from "react";
import { useServices } from "@/providers/services";
import { startSendingQueue } from "@/tasks/reportQueueSender";

export function useReportQueueSync(): void {
  const { reports } = useServices();
  useEffect(() => startSendingQueue(reports), [reports]);
}
