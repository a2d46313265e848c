import { range, sumBy } from "es-toolkit";

import { buildPin, MAP_CENTER } from "@/test/support/map-factories";

import { createPinIndex, listVisibleMarkers } from "../pin-clusters";
import { createRegion } from "../region";

const VIEW_WIDTH = 390;

/** 2,000 stores in a grid, about 200 m apart. */
const index = createPinIndex(
  range(-20, 20).flatMap((row) =>
    range(-25, 25).map((column) => buildPin(row * 0.002, column * 0.002)),
  ),
);

test.each([0.2, 0.5, 1, 2, 5, 20])(
  "2,000 stores give between 1 and 98 markers at a radius of %d km",
  (radiusKm) => {
    const region = createRegion(MAP_CENTER, radiusKm);

    const markers = listVisibleMarkers(index, region, VIEW_WIDTH);

    expect(markers.length).toBeGreaterThan(0);
    expect(markers.length).toBeLessThanOrEqual(98);
  },
);

test("each store is counted once when all are in view", () => {
  const region = createRegion(MAP_CENTER, 6);

  const markers = listVisibleMarkers(index, region, VIEW_WIDTH);

  expect(sumBy(markers, ({ pins }) => pins.length)).toBe(2000);
});
