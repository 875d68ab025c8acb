import { MAX_QUERY_LENGTH, namePlace, searchPlaces } from "@/core/api/places";
import { isCovered } from "@/core/metro/coverage";
import { placeFunctions } from "@/functions/places";
import { callerOf, metro } from "../support/functions";

const call = callerOf(placeFunctions(metro));
const firstFor = async (query, near?) => (await call(searchPlaces, { query, near }))[0];

test.each([
  ["airport", "Cape Town International Airport"],
  ["v&a", "V&A Waterfront"],
  ["groote schur", "Groote Schuur Hospital"],
  ["long st", "Long Street"],
  ["simons town", "Simon's Town"],
  ["uct", "University of Cape Town"],
])('a guest who types "%s" finds %s', async (query, name) => {
  expect(await firstFor(query)).toMatchObject({ name });
});

test.each(["Johannesburg", "Durban", "Stellenbosch"])(
  "%s is found, and is not covered",
  async (town) => {
    const { name, at } = await firstFor(town);
    expect(name).toBe(town);
    expect(isCovered(metro.manifest().coverage, at)).toBe(false);
  },
);

test("the driver's position decides between namesakes", async () => {
  const claremont = [18.465, -33.981];
  expect((await firstFor("main road", claremont)).address).toMatch(/^Claremont/);
});

test("a pin on a street is named after it", async () => {
  const { at } = await firstFor("rhodes drive");
  expect(await call(namePlace, { at })).toMatchObject({ name: "Rhodes Drive", at });
});

test("an overlong query is refused", async () => {
  await expect(firstFor("a".repeat(MAX_QUERY_LENGTH + 1))).rejects.toThrow("too long");
});
