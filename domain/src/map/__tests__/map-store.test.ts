import fc from "fast-check";

import { buildProduct } from "@/test/support/catalog-factories";
import { buildStore } from "@/test/support/store-factories";

import { listKindOffers } from "../kind-offers";
import {
  convertToMapStores,
  packedStoresSchema,
  packStores,
  unpackStores,
} from "../map-store";
import { findStoresByName } from "../store-search";

test("packed stores unpack unchanged, to a metre", () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
  const store = fc.record({
    id: fc.uuid(),
    name: fc.string(),
    branchName: fc.option(fc.constantFrom("Centro", "Batel")),
    cityId: fc.constantFrom("4106902", "4125506"),
    lat: degrees(-26, -25),
    lng: degrees(-50, -49),
    locationPrecision: fc.constantFrom("exact", "city"),
    level: fc.option(
      fc.record({
        percent: fc.integer({ min: -50, max: 50 }),
        priceCount: fc.integer({ min: 1 }),
      }),
    ),
  });
  fc.assert(
    fc.property(fc.array(store), (stores) => {
      const packed = packedStoresSchema.parse(
        packStores(stores, { lat: -25.4277831, lng: -49.2730617 }),
      );
      expect(unpackStores(packed)).toEqual(stores);
    }),
    { seed: 1 },
  );
});

describe("a search for stores", () => {
  const stores = convertToMapStores(
    [
      ["Supermercado Grimpa", "Centro"],
      ["Supermercado Grimpa", "Portão"],
      ["Mercado Leme", "Centro"],
    ].map(([name, neighborhood]) =>
      buildStore({ name, address: `Rua Um, 1 - ${neighborhood}` }),
    ),
  );

  test.each([
    ["grimpa", 2],
    ["GRINPA", 2],
    ["grimpa portao", 1],
    ["centro", 0],
    ["leite", 0],
    ["gr", 0],
  ])("%s finds %d", (query, expectedCount) => {
    expect(findStoresByName(stores, query)).toHaveLength(expectedCount);
  });
});

describe("a kind's offers", () => {
  const store = buildStore();
  const buildOffer = (
    canonicalName: string,
    unitPriceCents: number,
    observedAt = "2027-03-20",
  ) => ({
    product: buildProduct({ canonicalName }),
    prices: [{ store, unitPriceCents, discountCents: 0, observedAt }],
  });
  const listCents = (...offers) =>
    listKindOffers(offers, "2027-03-20").offers.map(
      ({ unitPriceCents }) => unitPriceCents,
    );

  test("prefer the lower price per kilogram to the cheaper pack", () => {
    expect(
      listCents(buildOffer("Arroz 1 kg", 600), buildOffer("Arroz 5 kg", 2500)),
    ).toEqual([500]);
  });

  test("prefer a current price to a lower stale one", () => {
    expect(
      listCents(
        buildOffer("Arroz 1 kg", 300, "2027-03-01"),
        buildOffer("Arroz 5 kg", 2500),
      ),
    ).toEqual([500]);
  });

  test("leave out packs of an unknown or a rarer measure", () => {
    expect(
      listCents(
        buildOffer("Café", 100),
        buildOffer("Café 10 un", 1500),
        buildOffer("Café 500 g", 2000),
        buildOffer("Café 250 g", 1100),
      ),
    ).toEqual([4000]);
  });
});
