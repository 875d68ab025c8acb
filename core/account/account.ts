import { isPremium, type Entitlement, type Membership } from "./entitlement";

export type Role = "driver" | "moderator";

export interface User {
  id: string;
  email: string;
  role: Role;
}

export interface Settings {
  alertRadiusKm: number;
  voiceOn: boolean;
  units: "metric";
  shareSpeeds: boolean;
}

/** A document of `users`. The server writes it once an address is proved. */
export interface Profile extends User, Settings {
  createdAt: number;
}

export interface Account {
  /** Null for a guest. */
  user: User | null;
  settings: Settings;
  entitlement: Entitlement | null;
}

export const MIN_ALERT_RADIUS_KM = 1;
export const MAX_ALERT_RADIUS_KM = 10;

export const DEFAULT_SETTINGS: Settings = {
  alertRadiusKm: 3,
  voiceOn: false,
  units: "metric",
  shareSpeeds: true,
};

export function membershipOf({ user, entitlement }: Account, now: number): Membership {
  if (!user) return "guest";
  if (!entitlement) return "free";
  return isPremium(entitlement, now) ? "premium" : "lapsed";
}
