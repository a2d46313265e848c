import fc from "fast-check";

import { getUploadSize } from "../photo-size";

const side = fc.integer({ min: 800, max: 12_000 });

test("a photo within the area limit keeps its size", () => {
  expect(getUploadSize({ width: 920, height: 1600 })).toEqual({
    width: 920,
    height: 1600,
  });
});

test("a long photo stops shrinking at the minimum short side", () => {
  expect(getUploadSize({ width: 1000, height: 12_000 })).toEqual({
    width: 800,
    height: 9600,
  });
});

test("an accepted photo is never enlarged and never becomes too small", () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = getUploadSize({ width, height });

      expect(size.width).toBeLessThanOrEqual(width);
      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(800);
    }),
    { seed: 1 },
  );
});
