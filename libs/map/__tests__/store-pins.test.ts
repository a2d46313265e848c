import { buildStore } from "@/test/support/store-factories";

import { createPricePins } from "../store-pins";

const TODAY = "2027-03-20";

function buildPrice(storeId: string, unitPriceCents: number, date = TODAY) {
  return { storeId, unitPriceCents, discountCents: 0, observedAt: date };
}

test("the lowest current price is cheapest, not a lower stale one", () => {
  const stores = ["stale", "current"].map((id) => buildStore({ id }));
  const prices = [
    buildPrice("stale", 399, "2027-03-10"),
    buildPrice("current", 549),
  ];

  const pins = createPricePins(stores, prices, TODAY);

  expect(pins.map(({ price }) => price?.level)).toEqual(["stale", "cheapest"]);
});

test("a price whose store is unknown has no pin", () => {
  expect(createPricePins([], [buildPrice("store", 549)], TODAY)).toEqual([]);
});
