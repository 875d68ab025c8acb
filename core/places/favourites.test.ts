import { nextFavourite, withMoved } from "./favourites";

const place = { name: "Red Cross War Memorial Children's Hospital", address: "", at: [18.5, -34] };

test("a new favourite follows the last one, even after others were deleted", () => {
  expect(nextFavourite([{ position: 7 }], place).position).toBe(8);
});

test("a long name is cut to fit the forty characters that a favourite may have", () => {
  expect(nextFavourite([], place).name).toBe("Red Cross War Memorial Children's…");
});

test("moving a favourite down shifts those that it passes up", () => {
  expect(withMoved([{ id: "a" }, { id: "b" }, { id: "c" }], "a", 2)).toEqual([
    { id: "b", position: 0 },
    { id: "c", position: 1 },
    { id: "a", position: 2 },
  ]);
});
