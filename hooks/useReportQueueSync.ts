import { useEffect } from "react";
import { useServices } from "@/providers/services";
import { startSendingQueue } from "@/store/reportQueueSender";

export function useReportQueueSync(): void {
  const { reports } = useServices();
  useEffect(() => startSendingQueue(reports), [reports]);
}
