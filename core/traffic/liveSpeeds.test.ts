import { medianSpeeds } from "./liveSpeeds";

const NOW = 1000;

const fresh = (kmh, stretchId = 7) => ({ stretchId, kmh, expiresAt: NOW + 1 });
const stale = (kmh) => ({ ...fresh(kmh), expiresAt: NOW });

test("three fresh speeds give their median, whatever one odd driver does", () => {
  expect(medianSpeeds([fresh(20), fresh(160), fresh(9)], NOW).get(7)).toBe(20);
});

test("an even number of speeds gives the mean of the middle two", () => {
  expect(medianSpeeds([fresh(10), fresh(20), fresh(30), fresh(90)], NOW).get(7)).toBe(25);
});

test("a stale speed doesn't make up the three", () => {
  expect(medianSpeeds([fresh(20), fresh(20), stale(20)], NOW).size).toBe(0);
});

test("a speed on another stretch doesn't make up the three", () => {
  expect(medianSpeeds([fresh(20), fresh(20), fresh(20, 8)], NOW).size).toBe(0);
});
