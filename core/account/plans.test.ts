import { savingPercent } from "./plans";

const monthly = (price) => ({ id: "premium_monthly", price });
const yearly = (price) => ({ id: "premium_yearly", price });

test("a saving is rounded down", () => {
  expect(savingPercent(yearly(500), [yearly(500), monthly(50)])).toBe(16);
});

test("the dearest plan saves nothing", () => {
  expect(savingPercent(monthly(50), [yearly(500), monthly(50)])).toBe(0);
});
