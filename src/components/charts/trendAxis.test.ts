import * as fc from "fast-check";
import { trendAxis } from "./trendAxis";

test("the junior's trend runs from 3.0 to 4.0", () => {
  expect(trendAxis([333, 392])).toEqual([300, 350, 400]);
});

test("three to five gridlines, from 0 to 10 at most, take in any GPAs", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000), { minLength: 1 }), (values) => {
      const lines = trendAxis(values);
      const inOrder = [0, lines[0], Math.min(...values), Math.max(...values), lines.at(-1)!, 1000];
      expect([...inOrder].sort((a, b) => a - b)).toEqual(inOrder);
      expect([3, 4, 5]).toContain(lines.length);
    }),
  );
});
