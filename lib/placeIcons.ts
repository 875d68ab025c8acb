import type { PlaceKind } from "@/core/places/types";
import type { IconName } from "./message";

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  suburb: "map",
  otherTown: "earth",
  street: "trail-sign",
  house: "home",
  airport: "airplane",
  transport: "train",
  health: "medkit",
  education: "school",
  shop: "bag-handle",
  food: "restaurant",
  fuel: "car",
  lodging: "bed",
  outdoors: "leaf",
  police: "shield",
  other: "location",
};
