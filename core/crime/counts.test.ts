import { parseCount } from "./counts";

test.each(["1234", " 1234 ", "1,234", "1.234", "1 234", "1\u00a0234", "1234.0", "1.234E+03"])(
  "%j is a count",
  (cell) => {
    expect(parseCount(cell)).toBe(1234);
  },
);

test.each(["", "-", "-3", "(3)", "12.5", "0.125", "n/a", "#DIV/0!", "12%", "0x10", "137.000"])(
  "%j is no count",
  (cell) => {
    expect(parseCount(cell)).toBeUndefined();
  },
);
