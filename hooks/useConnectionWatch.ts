import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/providers/services";
import { setOnline } from "@/store/connectionStore";

export function useConnectionWatch(): void {
  const { connection } = useServices();
  useEffect(
    () =>
      connection.watch((isOnline) => {
        setOnline(isOnline);
        onlineManager.setOnline(isOnline);
      }),
    [connection],
  );
}
