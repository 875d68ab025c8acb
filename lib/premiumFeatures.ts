import type { IconName } from "./message";

export type PremiumFeature =
  "zones" | "voice" | "alerts" | "sharing" | "offline" | "favourites" | "history";

interface Pitch {
  icon: IconName;
  name: string;
  headline: string;
  detail: string;
}

export const PREMIUM_FEATURES: Record<PremiumFeature, Pitch> = {
  zones: {
    icon: "shapes",
    name: "Your own avoid zones",
    headline: "Draw where not to go",
    detail: "Mark any area on the map, and your routes steer around it.",
  },
  voice: {
    icon: "volume-high",
    name: "Voice guidance",
    headline: "Keep your eyes on the road",
    detail: "Hear each turn and hazard before you reach it.",
  },
  alerts: {
    icon: "notifications",
    name: "Live alerts",
    headline: "Know as it happens",
    detail: "Get an alert when an incident or closure is reported near you or on your route.",
  },
  sharing: {
    icon: "people",
    name: "Live sharing",
    headline: "Let someone follow along",
    detail: "Send a link that shows your position and arrival time while you drive.",
  },
  offline: {
    icon: "cloud-offline",
    name: "Offline maps",
    headline: "Drive without a signal",
    detail: "Keep the metro's map, search and routing on your phone.",
  },
  favourites: {
    icon: "star",
    name: "Favourite places",
    headline: "Your places, one tap away",
    detail: "Save home, work and anywhere else you often drive to.",
  },
  history: {
    icon: "time",
    name: "Route history",
    headline: "Look back on your drives",
    detail: "See each trip's route, its time and the hazards it avoided.",
  },
};
