import { distanceM, distanceToLineM } from "@/core/geo/measure";
import { grounds, placeIndexOf, street, suburb, venue } from "@/tests/support/places";
import { at } from "@/tests/support/roads";

const HOSPITAL = { amenity: "hospital" };

test("a place mapped as both a point and an outline is listed once", () => {
  const index = placeIndexOf(
    venue("Panorama Medi-Clinic", HOSPITAL, [40, 0]),
    grounds("Mediclinic Panorama", HOSPITAL, [[0, 0], 100]),
  );
  expect(index.search("panorama")).toHaveLength(1);
});

test("a long street is listed once for each suburb that it runs through", () => {
  const index = placeIndexOf(
    suburb("Claremont", [0, 0]),
    suburb("Wynberg", [2000, 0]),
    street("Main Road", [0, 0], [500, 0]),
    street("Main Road", [500, 0], [1000, 0]),
    street("Main Road", [1000, 0], [1900, 0]),
  );
  expect(index.search("main road").map(({ address }) => address)).toEqual(["Claremont", "Wynberg"]);
});

test("a crescent's position is on the crescent", () => {
  const spots = [
    [0, 0],
    [0, 300],
    [300, 300],
    [300, 0],
  ];
  const [found] = placeIndexOf(street("Disa Crescent", ...spots)).search("disa");
  const line = spots.map((spot) => at(...spot));
  expect(distanceToLineM(found.at, line)).toBeLessThan(1);
});

test("a suburb's outline counts for more than a nearer suburb's centre", () => {
  const index = placeIndexOf(
    grounds("Pinelands", { place: "suburb" }, [[0, 0], 1000]),
    suburb("Langa", [1200, 0]),
    street("Forest Drive", [800, 0], [900, 0]),
  );
  expect(index.search("forest drive")[0].address).toBe("Pinelands");
});

test("a venue's address is its street and suburb", () => {
  const index = placeIndexOf(
    suburb("Gardens"),
    street("Kloof Street", [-90, 20], [90, 20]),
    venue("Labia"),
  );
  expect(index.search("labia")[0].address).toBe("Kloof Street, Gardens");
});

test("a station mapped under its suburb's name says that it is a station", () => {
  const index = placeIndexOf(suburb("Mowbray"), venue("Mowbray", { railway: "station" }));
  expect(index.search("mowbray").map(({ name }) => name)).toEqual(["Mowbray", "Mowbray Station"]);
});

test("a place with far-flung parts lies at the largest", () => {
  const index = placeIndexOf(grounds("Northlink College", {}, [[0, 0], 50], [[8000, 0], 300]));
  expect(distanceM(index.search("northlink")[0].at, at(8000, 0))).toBeLessThan(1);
});

test("the airport is reached at its terminal, wherever its centre lies", () => {
  const terminalRoad = [18.5965, -33.9695];
  const index = placeIndexOf(venue("Cape Town International Airport", { aeroway: "aerodrome" }));
  expect(distanceM(index.search("airport")[0].at, terminalRoad)).toBeLessThan(20);
});

test("numbered buildings and taps are no destinations", () => {
  const index = placeIndexOf(
    venue("B107", { building: "residential" }),
    venue("Standpipe", { amenity: "drinking_water" }),
  );
  expect([...index.search("b107"), ...index.search("standpipe")]).toEqual([]);
});
