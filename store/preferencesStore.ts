import { createPersistedStore } from "./persisted";

export interface Preferences {
  isWelcomed: boolean;
  stayOnFreeways: boolean;
  showsRiskZones: boolean;
  showsOwnZones: boolean;
  showsReports: boolean;
  showsTraffic: boolean;
}

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: "preferences",
  owner: "phone",
  version: 1,
  initial: {
    isWelcomed: false,
    stayOnFreeways: false,
    showsRiskZones: true,
    showsOwnZones: true,
    showsReports: true,
    showsTraffic: true,
  },
});

export function setPreference(name: keyof Preferences, isOn: boolean): void {
  usePreferencesStore.setState({ [name]: isOn });
}
