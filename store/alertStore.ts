import { create } from "zustand";
import type { Alert } from "@/core/alerts/alert";
import type { Device } from "@/core/api/alerts";
import { createPersistedStore } from "./persisted";

interface AlertSetting {
  /** This phone as the server knows it; null while alerts are off. */
  device: Device | null;
  /** Alerts are off because the phone doesn't allow notifications. */
  isRefused: boolean;
}

export const useAlertStore = createPersistedStore<AlertSetting>({
  name: "alerts",
  owner: "user",
  version: 1,
  initial: { device: null, isRefused: false },
});

export function setAlertSetting(setting: AlertSetting): void {
  useAlertStore.setState(setting);
}

interface ShownAlerts {
  inBanner: Alert | null;
  /** The alert whose report is open. */
  opened: Alert | null;
}

export const useShownAlertStore = create<ShownAlerts>(() => ({ inBanner: null, opened: null }));

export function showAlert(alert: Alert): void {
  useShownAlertStore.setState({ inBanner: alert });
}

export function dismissAlert(): void {
  useShownAlertStore.setState({ inBanner: null });
}

export function openAlert(alert: Alert): void {
  useShownAlertStore.setState({ inBanner: null, opened: alert });
}

export function closeAlert(): void {
  useShownAlertStore.setState({ opened: null });
}
