import type { PlaceKind } from "@/core/places/types";
import type { Tags } from "../osm";

export interface Category {
  kind: PlaceKind;
  prominence: number;
  /** What people call this sort of place, the usual term first. */
  terms: string[];
}

/** The first row with one of a place's tags applies. A key alone stands for all its values. */
const CATEGORIES: [tags: string, kind: PlaceKind, prominence: number, terms?: string][] = [
  ["aeroway=aerodrome", "airport", 0.45, "Airport"],
  ["shop=mall", "shop", 0.55, "Mall, Shopping Centre"],
  ["amenity=hospital", "health", 0.55, "Hospital"],
  ["amenity=clinic", "health", 0.35, "Clinic"],
  ["amenity=pharmacy shop=chemist", "health", 0.25, "Pharmacy, Chemist"],
  ["amenity=doctors", "health", 0.2, "Doctor"],
  ["amenity=dentist", "health", 0.2, "Dentist"],
  ["amenity=veterinary", "health", 0.2, "Vet"],
  ["amenity=university", "education", 0.45, "University"],
  ["amenity=college", "education", 0.35, "College"],
  ["amenity=school", "education", 0.3, "School"],
  ["amenity=library", "education", 0.3, "Library"],
  ["amenity=kindergarten amenity=childcare", "education", 0.12, "Crèche"],
  ["amenity=police", "police", 0.4, "Police Station"],
  ["amenity=fire_station", "other", 0.25, "Fire Station"],
  ["amenity=fuel", "fuel", 0.3, "Petrol Station, Garage, Fuel, Filling Station"],
  [
    "railway=station railway=halt building=train_station",
    "transport",
    0.42,
    "Station, Train Station",
  ],
  ["amenity=ferry_terminal", "transport", 0.5, "Ferry"],
  ["amenity=bus_station public_transport=station", "transport", 0.2, "Bus Station"],
  ["amenity=taxi", "transport", 0.25, "Taxi Rank"],
  ["amenity=parking amenity=parking_entrance", "other", 0.05, "Parking"],
  ["leisure=stadium", "outdoors", 0.5, "Stadium"],
  ["natural=beach", "outdoors", 0.5, "Beach"],
  ["leisure=golf_course", "outdoors", 0.35, "Golf Course, Golf Club"],
  ["tourism=museum", "other", 0.42, "Museum"],
  ["amenity=theatre", "other", 0.42, "Theatre"],
  ["amenity=cinema", "other", 0.3, "Cinema, Movies"],
  ["tourism=aquarium tourism=zoo tourism=theme_park", "other", 0.5],
  ["amenity=casino amenity=conference_centre historic=castle", "other", 0.55],
  ["tourism=attraction amenity=townhall amenity=marketplace", "other", 0.38],
  ["leisure=nature_reserve natural=peak", "outdoors", 0.28],
  ["leisure=fitness_centre", "other", 0.25, "Gym"],
  ["leisure=swimming_pool", "outdoors", 0.25, "Swimming Pool"],
  ["leisure=park", "outdoors", 0.18, "Park"],
  ["tourism=hotel", "lodging", 0.35, "Hotel"],
  ["tourism=guest_house tourism=hostel tourism=motel", "lodging", 0.18, "Guest House"],
  ["amenity=restaurant", "food", 0.25, "Restaurant"],
  ["amenity=fast_food", "food", 0.25, "Takeaway, Fast Food"],
  ["amenity=cafe", "food", 0.22, "Café, Coffee Shop"],
  ["amenity=bar amenity=pub", "food", 0.22, "Bar, Pub"],
  ["amenity=courthouse", "other", 0.35, "Court"],
  ["amenity=post_office", "other", 0.25, "Post Office"],
  ["amenity=bank", "other", 0.22, "Bank, ATM"],
  ["religion=muslim", "other", 0.2, "Mosque, Masjid"],
  ["religion=jewish", "other", 0.2, "Synagogue, Shul"],
  ["religion=christian", "other", 0.2, "Church"],
  ["shop=supermarket", "shop", 0.32, "Supermarket, Groceries"],
  ["shop", "shop", 0.18],
  ["landuse=retail building=retail", "shop", 0.35, "Shops, Shopping Centre, Mall"],
  ["leisure natural", "outdoors", 0.15],
  ["amenity tourism office historic", "other", 0.18],
];

const UNSORTED: Category = { kind: "other", prominence: 0.02, terms: [] };

/** These have names, but nobody drives to them. */
const NO_DESTINATIONS = `
  amenity=drinking_water amenity=toilets amenity=bench amenity=shelter highway waterway power
  public_transport=stop_position public_transport=platform railway=rail railway=stop
  railway=platform natural=coastline natural=tree man_made=storage_tank historic=wreck
  boundary=administrative place=islet place=city`
  .trim()
  .split(/\s+/);

const ROWS = CATEGORIES.map(([tags, kind, prominence, terms]) => ({
  tags: tags.split(" "),
  category: { kind, prominence, terms: terms?.split(", ") ?? [] },
}));

/** Null for what is no destination. */
export function categoryOf(tags: Tags): Category | null {
  const held = new Set(Object.entries(tags).flatMap(([key, value]) => [key, `${key}=${value}`]));
  const isHeld = (tag: string): boolean => held.has(tag);
  if (NO_DESTINATIONS.some(isHeld) && !isHeld("railway=station")) return null;
  return ROWS.find((row) => row.tags.some(isHeld))?.category ?? UNSORTED;
}
