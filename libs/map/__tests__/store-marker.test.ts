import { buildPin, MAP_CENTER } from "@/test/support/map-factories";

import { createPinIndex, listVisibleMarkers } from "../pin-clusters";
import { createRegion } from "../region";
import {
  createClusterMarker,
  getExpansionRegion,
  getMarkerPrice,
} from "../store-marker";

const REGION = createRegion(MAP_CENTER, 5);

test("a cluster shows its lowest current price, not a lower stale one", () => {
  const cluster = createClusterMarker([
    buildPin(0, 0, { unitPriceCents: 399, level: "stale" }),
    buildPin(0, 0, { unitPriceCents: 599, level: "medium" }),
    buildPin(0, 0, { unitPriceCents: 549, level: "low" }),
  ]);

  expect(getMarkerPrice(cluster)?.unitPriceCents).toBe(549);
});

test.each([0.0006, 0.002, 0.01])(
  "the expansion region separates two stores that are %d degrees apart",
  (latOffset) => {
    const pins = [buildPin(), buildPin(latOffset)];

    const region = getExpansionRegion(pins, REGION);

    expect(
      region && listVisibleMarkers(createPinIndex(pins), region, 320),
    ).toHaveLength(2);
  },
);

test("the expansion region of a wide cluster still zooms in", () => {
  const pins = [buildPin(-0.04), buildPin(0.04)];

  const region = getExpansionRegion(pins, REGION);

  expect(region?.lngDelta).toBeCloseTo(REGION.lngDelta / 2, 6);
});

test("stores at one location have no expansion region", () => {
  const pins = [buildPin(), buildPin()];

  expect(getExpansionRegion(pins, REGION)).toBeNull();
});
