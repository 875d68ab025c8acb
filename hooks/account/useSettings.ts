import type { Settings } from "@/core/account/account";
import { changeSettings, useAccountStore } from "@/store/accountStore";

interface SettingsControl {
  settings: Settings;
  /** Takes effect at once, and reaches the server when it can. */
  change: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsControl {
  return { settings: useAccountStore((account) => account.settings), change: changeSettings };
}
