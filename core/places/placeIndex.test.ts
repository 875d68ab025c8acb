import * as fc from "fast-check";
import { grounds, house, placeIndexOf, street, suburb, venue } from "@/tests/support/places";
import { at } from "@/tests/support/roads";
import { distanceM } from "../geo/measure";

const namesIn = (places) => places.map(({ name }) => name);
const addressesIn = (places) => places.map(({ address }) => address);

describe("matching", () => {
  const index = placeIndexOf(
    suburb("Simon's Town", [0, -9000]),
    suburb("Hout Bay", [-9000, 0]),
    suburb("Bellville", [9000, 0]),
    street("Church Street", [0, 0], [200, 0]),
    street("Church Road", [0, 900], [200, 900]),
    street("2nd Avenue", [0, 2000], [200, 2000]),
    venue("Hoërskool D.F. Malan", { amenity: "school" }),
    venue("GrandWest Casino", { amenity: "casino" }),
    venue("Saint George's Cathedral"),
    venue("DHL Stadium", { leisure: "stadium", old_name: "Green Point Stadium" }),
    venue("Engen", { amenity: "fuel" }),
    venue("Woolworths", { shop: "supermarket" }),
    grounds("University of the Western Cape", { amenity: "university" }, [[5000, 0], 300]),
  );

  test.each([
    ["the start of a name", "bellv", "Bellville"],
    ["the starts of its words", "gran cas", "GrandWest Casino"],
    ["a missing apostrophe", "simons town", "Simon's Town"],
    ["a missing accent and full stops", "hoerskool df malan", "Hoërskool D.F. Malan"],
    ["a missing letter", "belville", "Bellville"],
    ["two swapped letters", "huot bay", "Hout Bay"],
    ["a typo in an unfinished word", "kathed", "Saint George's Cathedral"],
    ["words run together", "houtbay", "Hout Bay"],
    ["a missed space bar", "houtnbay", "Hout Bay"],
    ["a word split in two", "grand west", "GrandWest Casino"],
    ["st for Street", "church st", "Church Street"],
    ["str for Street", "church str", "Church Street"],
    ["rd for Road", "church rd", "Church Road"],
    ["st for Saint", "st georges", "Saint George's Cathedral"],
    ["a number in words", "second ave", "2nd Avenue"],
    ["Afrikaans", "kerkstraat", "Church Street"],
    ["an old name", "green point stadium", "DHL Stadium"],
    ["initials", "uwc", "University of the Western Cape"],
    ["a nickname", "woolies", "Woolworths"],
    ["a sort of place", "petrol near me", "Engen"],
    ["a pasted address", "Church Street, Cape Town, 8001, South Africa", "Church Street"],
    ["one word too many", "dhl rugby stadium", "DHL Stadium"],
  ])("a place is found from %s", (_, query, name) => {
    expect(index.search(query)[0].name).toBe(name);
  });

  test.each(["", "  ", "?!", "🙂", "xyzzy"])('"%s" finds nothing', (query) => {
    expect(index.search(query)).toEqual([]);
  });

  test.each(["Johannesburg", "Durban", "Stellenbosch"])(
    "%s is found, outside the metro",
    (name) => {
      expect(index.search(name)[0]).toMatchObject({ name, kind: "otherTown" });
    },
  );

  test("no text gives more than ten results, or one result twice", () => {
    const texts = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[a-e12 &.]{0,12}$/));
    const isTidy = (query) => {
      const rows = index.search(query).map(({ name, address }) => `${name}, ${address}`);
      return rows.length <= 10 && new Set(rows).size === rows.length;
    };
    fc.assert(fc.property(texts, isTidy), { seed: 1, numRuns: 300 });
  });
});

describe("ranking", () => {
  const index = placeIndexOf(
    suburb("Claremont", [0, 0]),
    suburb("Parow", [9000, 0]),
    street("Main Road", [0, 0], [600, 0]),
    street("Main Road", [9000, 0], [9600, 0]),
    street("Cavendish Close", [0, 300], [100, 300]),
    venue("Cavendish Square", { shop: "mall" }, [0, 800]),
    venue("Clicks", { shop: "chemist" }, [9000, 30]),
    venue("Clicks", { shop: "chemist" }, [20, 800]),
  );

  test("of two namesakes the nearer comes first", () => {
    expect(addressesIn(index.search("main road", at(8000, 0)))).toEqual(["Parow", "Claremont"]);
  });

  test("a typed suburb outweighs nearness", () => {
    expect(index.search("main road claremont", at(9000, 0))[0].address).toBe("Claremont");
  });

  test("a mall comes before a side street of its name", () => {
    expect(namesIn(index.search("cavendish"))).toEqual(["Cavendish Square", "Cavendish Close"]);
  });

  test("a shop is found by the mall that it is in", () => {
    expect(index.search("clicks cavendish")).toMatchObject([
      { name: "Clicks", address: "Claremont" },
    ]);
  });

  test("a suburb's name alone does not list everything in it", () => {
    expect(namesIn(index.search("claremont"))).toEqual(["Claremont"]);
  });

  test("with no position known, the street with shops along it comes first", () => {
    expect(index.search("main road")[0].address).toBe("Parow");
  });
});

describe("house numbers", () => {
  const index = placeIndexOf(
    suburb("Claremont"),
    street("Main Road", [0, 0], [800, 0]),
    house("12", "Main Road", [100, 20]),
    house("14B", "Main Rd", [700, 20]),
  );

  test.each(["12 main rd claremont", "main road 12", "Unit 3, 12 Main Road"])(
    '"%s" finds the house',
    (query) => {
      const [found] = index.search(query);
      expect(found.name).toBe("12 Main Road");
      expect(distanceM(found.at, at(100, 20))).toBeLessThan(1);
    },
  );

  test("a number keeps its letter", () => {
    expect(index.search("14b main road")[0].name).toBe("14B Main Road");
  });

  test("an unknown number gives the street, and does not pose as the house", () => {
    expect(namesIn(index.search("99 main road"))).toEqual(["Main Road"]);
  });
});

describe("a dropped pin", () => {
  const index = placeIndexOf(
    suburb("Claremont"),
    street("Main Road", [0, 0], [2000, 0]),
    street("Grove Avenue", [950, 50], [1050, 50]),
  );

  test("is named after the nearest street, however far off that street's corners are", () => {
    const pin = at(1000, 15);
    expect(index.nameOf(pin)).toEqual({ name: "Main Road", address: "Claremont", at: pin });
  });

  test("is only near a street that is a walk away", () => {
    expect(index.nameOf(at(300, -250)).name).toBe("Near Main Road");
  });

  test("shows its coordinates when no street is near", () => {
    expect(index.nameOf([18, -34.5])).toMatchObject({
      name: "Dropped pin",
      address: "-34.50000, 18.00000",
    });
  });
});
