import { packArrays, packJson, unpackArrays, unpackJson } from "./packedArrays";

const FORMAT = {
  name: "test file",
  version: 3,
  arrays: { flags: Uint8Array, sizes: Float64Array },
};
const ARRAYS = { flags: Uint8Array.of(1, 2, 3), sizes: Float64Array.of(0.5, -7) };

test("arrays come back as they were packed", () => {
  expect(unpackArrays(FORMAT, packArrays(FORMAT, ARRAYS))).toEqual(ARRAYS);
});

test("arrays are views of the file, not copies", () => {
  const file = packArrays(FORMAT, ARRAYS);
  expect(unpackArrays(FORMAT, file).sizes.buffer).toBe(file.buffer);
});

test("a file at an odd offset in its buffer is read too", () => {
  const shifted = Uint8Array.of(0, ...packArrays(FORMAT, ARRAYS)).subarray(1);
  expect(unpackArrays(FORMAT, shifted)).toEqual(ARRAYS);
});

test("a file of another version is refused", () => {
  const file = packArrays({ ...FORMAT, version: 2 }, ARRAYS);
  expect(() => unpackArrays(FORMAT, file)).toThrow("The test file has format 2, but 3 is needed.");
});

test.each([0, 30])("a file cut off after %i bytes is refused", (length) => {
  const file = packArrays(FORMAT, ARRAYS).subarray(0, length);
  expect(() => unpackArrays(FORMAT, file)).toThrow("The test file is incomplete.");
});

test("text keeps its accents", () => {
  expect(unpackJson(packJson(["Môrester"]))).toEqual(["Môrester"]);
});
