import { skipToken, useQuery } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback, useEffect, useState } from "react";
import { areaFor, type Alert } from "@/core/alerts/alert";
import type { LngLat } from "@/core/geo/types";
import { MINUTE_MS } from "@/core/time";
import { useBeforeSignOut } from "@/hooks/account/useSignOut";
import { useServices } from "@/providers/services";
import { openAlert, showAlert, useAlertStore } from "@/store/alertStore";
import { usePositionStore } from "@/store/positionStore";
import { showToast } from "@/store/toastStore";
import { turnAlertsOff, turnAlertsOn, useAreAlertsOn } from "./useAlertSwitch";

const RENEW_AREA_EVERY_MS = 30 * MINUTE_MS;

/** Receives alerts, and while they are on, tells the server how to reach the phone and roughly where. */
export function useAlertSync(): void {
  const services = useServices();
  const isOn = useAreAlertsOn();
  useEffect(() => (isOn ? services.push.onMessage(announce) : undefined), [isOn, services]);
  useEffect(() => services.push.onTap(openAlert), [services]);
  useBeforeSignOut(useCallback(() => turnAlertsOff(services), [services]));
  useFreshRegistration(isOn);
  useFreshArea(isOn);
}

function announce(alert: Alert): void {
  void notificationAsync(NotificationFeedbackType.Warning);
  showAlert(alert);
}

function useFreshRegistration(isOn: boolean): void {
  const services = useServices();
  useQuery({
    queryKey: ["alertDevice"],
    enabled: isOn,
    staleTime: Infinity,
    queryFn: async () => {
      await turnAlertsOn(services);
      if (useAlertStore.getState().isRefused) {
        showToast("Alerts are off, because notifications aren't allowed.");
      }
      return null;
    },
    retry: () => useAlertStore.getState().device !== null,
  });
}

function useFreshArea(isOn: boolean): void {
  const { alerts } = useServices();
  const [area, setArea] = useState<LngLat | null>(null);
  useEffect(() => {
    if (!isOn) return;
    const follow = (): void => {
      const { fix } = usePositionStore.getState();
      setArea((earlier) => fix && areaFor(fix.at, earlier));
    };
    follow();
    return usePositionStore.subscribe(follow);
  }, [isOn]);

  useQuery({
    queryKey: ["alertArea", area],
    enabled: isOn,
    queryFn: area ? () => alerts.setArea(area).then(() => null) : skipToken,
    refetchInterval: RENEW_AREA_EVERY_MS,
    retry: true,
  });
}
