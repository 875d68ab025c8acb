import type { IconName } from "./message";
import type { Tone } from "./theme";

export type PremiumFeature =
  "zones" | "voice" | "alerts" | "sharing" | "offline" | "favourites" | "history";

interface Pitch {
  icon: IconName;
  tone?: Tone;
  /** With `summary`, for a row in a list. */
  name: string;
  summary: string;
  /** With `detail`, for when the feature stands alone. */
  headline: string;
  detail: string;
}

export const PREMIUM_FEATURES: Record<PremiumFeature, Pitch> = {
  zones: {
    icon: "shapes",
    tone: "zone",
    name: "Your own avoid zones",
    summary: "Routes steer around what you draw",
    headline: "Draw where not to go",
    detail: "Mark any area on the map, and your routes steer around it.",
  },
  voice: {
    icon: "volume-high",
    name: "Voice guidance",
    summary: "Turns and hazards, spoken aloud",
    headline: "Eyes on the road",
    detail: "Hear each turn and hazard before you reach it.",
  },
  alerts: {
    icon: "notifications",
    name: "Live alerts",
    summary: "Incidents near you or on your route",
    headline: "Know as it happens",
    detail: "Get an alert when an incident or closure is reported near you or on your route.",
  },
  sharing: {
    icon: "people",
    name: "Live sharing",
    summary: "Someone you trust follows along",
    headline: "Let someone follow along",
    detail: "Send a link that shows your position and arrival time while you drive.",
  },
  offline: {
    icon: "cloud-offline",
    name: "Offline maps",
    summary: "Search and route without a signal",
    headline: "Drive without a signal",
    detail: "Keep the metro's map, search and routing on your phone.",
  },
  favourites: {
    icon: "star",
    name: "Favourite places",
    summary: "Home and work, one tap away",
    headline: "Your places, one tap away",
    detail: "Save home, work and anywhere else you often drive to.",
  },
  history: {
    icon: "time",
    name: "Route history",
    summary: "Past trips and what they avoided",
    headline: "Look back on your drives",
    detail: "See each trip's route, its time and the hazards it avoided.",
  },
};
