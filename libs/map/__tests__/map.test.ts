import type { StoreSummary } from "@notinha/domain/stores/store";
import { range, sumBy } from "es-toolkit";

import { getDirectionsUrl } from "../directions-url";
import { parseMapParams } from "../map-params";
import {
  createPinIndex,
  listVisibleMarkers,
  zoomRegion,
} from "../pin-clusters";
import { createRegion } from "../region";
import { createPricePins } from "../store-pins";

const CENTER = { lat: -25.4, lng: -49.3 };
const TODAY = "2027-03-20";
const VIEW_WIDTH = 390;

function buildStore(
  id: string,
  overrides: Partial<StoreSummary> = {},
): StoreSummary {
  return {
    id,
    name: "Super Ipê",
    address: "Rua A, 1",
    cityId: "4106902",
    locationPrecision: "exact",
    ...CENTER,
    ...overrides,
  };
}

function indexStores(stores: StoreSummary[]) {
  return createPinIndex(stores.map((store) => ({ store, price: null })));
}

describe("2,000 stores about 200 m apart", () => {
  const index = indexStores(
    range(2000).map((storeIndex) =>
      buildStore(`store-${storeIndex}`, {
        lat: CENTER.lat + (Math.floor(storeIndex / 50) - 20) * 0.002,
        lng: CENTER.lng + ((storeIndex % 50) - 25) * 0.002,
      }),
    ),
  );

  test.each([0.2, 0.5, 1, 2, 5, 20])(
    "give between 1 and 98 markers at a radius of %d km",
    (radiusKm) => {
      const { pins, clusters } = listVisibleMarkers(
        index,
        createRegion(CENTER, radiusKm),
        VIEW_WIDTH,
      );

      expect(pins.length + clusters.length).toBeGreaterThan(0);
      expect(pins.length + clusters.length).toBeLessThanOrEqual(98);
    },
  );

  test("are each counted once when all are in view", () => {
    const { pins, clusters } = listVisibleMarkers(
      index,
      createRegion(CENTER, 6),
      VIEW_WIDTH,
    );

    expect(
      pins.length + sumBy(clusters, (cluster) => cluster.pins.length),
    ).toBe(2000);
  });
});

test("a cluster shows its lowest current price, not a lower stale one", () => {
  const prices = [
    {
      storeId: "stale",
      unitPriceCents: 399,
      discountCents: 0,
      observedAt: "2027-03-10",
    },
    {
      storeId: "current",
      unitPriceCents: 549,
      discountCents: 0,
      observedAt: TODAY,
    },
  ];
  const index = createPinIndex(
    createPricePins(
      [buildStore("stale"), buildStore("current")],
      prices,
      TODAY,
    ),
  );

  const { clusters } = listVisibleMarkers(
    index,
    createRegion(CENTER, 5),
    VIEW_WIDTH,
  );

  expect(clusters).toMatchObject([{ lowestPrice: { unitPriceCents: 549 } }]);
});

test("zooming to a cluster's split level separates its stores", () => {
  const index = indexStores([
    buildStore("first"),
    buildStore("second", { lat: CENTER.lat + 0.002 }),
  ]);
  const region = createRegion(CENTER, 5);
  const [cluster] = listVisibleMarkers(index, region, VIEW_WIDTH).clusters;

  const { pins } = listVisibleMarkers(
    index,
    zoomRegion(region, VIEW_WIDTH, CENTER, cluster?.splitZoom ?? 0),
    VIEW_WIDTH,
  );

  expect(pins).toHaveLength(2);
});

test("stores at one spot stay a cluster without a split level, however far the map zooms", () => {
  const index = indexStores([buildStore("first"), buildStore("second")]);

  expect(
    listVisibleMarkers(index, createRegion(CENTER, 0.01), VIEW_WIDTH).clusters,
  ).toMatchObject([{ splitZoom: null }]);
});

test.each([
  ["ios", "exact", "https://maps.apple.com/?daddr=-25.4,-49.3"],
  ["android", "exact", "geo:-25.4,-49.3?q=-25.4,-49.3"],
  [
    "ios",
    "street",
    "https://maps.apple.com/?q=Super%20Ip%C3%AA%20Rua%20A%2C%201&sll=-25.4,-49.3",
  ],
  ["android", "city", "geo:-25.4,-49.3?q=Super%20Ip%C3%AA%20Rua%20A%2C%201"],
] as const)(
  "directions on %s to a location of %s precision",
  (platform, locationPrecision, expected) => {
    expect(
      getDirectionsUrl(buildStore("store", { locationPrecision }), platform),
    ).toBe(expected);
  },
);

test("a link's store and coordinates become the focus", () => {
  expect(
    parseMapParams({ storeId: "store", lat: "-25.4", lng: "-49.3" }).focus,
  ).toEqual({ storeId: "store", ...CENTER });
});

test("a link's malformed parameters count as absent", () => {
  expect(
    parseMapParams({
      productId: "../users",
      storeId: "store",
      lat: "91",
      lng: "east",
    }),
  ).toEqual({ productId: null, focus: null });
});
