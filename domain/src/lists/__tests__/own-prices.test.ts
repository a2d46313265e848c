import {
  buildLineProduct,
  ESTIMATE_DATE,
} from "@/test/support/estimate-factories";
import { buildKindSubject } from "@/test/support/list-factories";
import { buildStore } from "@/test/support/store-factories";

import { selectOwnPrices } from "../own-prices";

const store = { ...buildStore(), id: null };

function selectRicePrices(kind: string, dates: string[]) {
  const purchases = dates.map((date) => ({
    receiptId: date,
    date,
    store,
    qty: 1,
    unitPriceCents: 2_000,
  }));
  const product = { ...buildLineProduct("bought"), kind };
  const history = {
    products: [{ key: "bought", product, purchases }],
    productsByKey: new Map(),
  };
  return selectOwnPrices(history, buildKindSubject("Arroz"), ESTIMATE_DATE);
}

test("only the latest purchase at a store is sent", () => {
  expect(
    selectRicePrices("Arroz Branco", ["2027-03-10", "2027-03-01"]),
  ).toMatchObject([{ prices: [{ observedAt: "2027-03-10" }] }]);
});

test("a purchase older than 60 days is not sent", () => {
  expect(selectRicePrices("Arroz Branco", ["2027-01-01"])).toEqual([]);
});

test("a purchase of another kind is not sent", () => {
  expect(selectRicePrices("Feijão Preto", ["2027-03-10"])).toEqual([]);
});
