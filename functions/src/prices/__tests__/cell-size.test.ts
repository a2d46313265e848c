import { randomUUID } from "node:crypto";

import { addLocalDays } from "@notinha/domain/calendar";
import { MAX_PRICE_CENTS } from "@notinha/domain/primitives";
import { range } from "es-toolkit";
import fc from "fast-check";

import { setUpTestBackend } from "@/test/support/backend";

import {
  decodeDayPrices,
  encodeDayPrices,
  limitEntries,
} from "../cell-entries";
import { type CellDocument, getCellReference } from "../collections";

const backend = setUpTestBackend();

/** The highest allowed price, which has the longest encoding, on each of 31 days. */
const FULL_MONTH_ENTRY = encodeDayPrices(
  range(31).map((day) => ({
    observedAt: addLocalDays("2027-03-01", day),
    unitPriceCents: MAX_PRICE_CENTS,
  })),
  "2027",
);

function buildHistoryDocument(storeCount: number): CellDocument {
  const entries = Object.fromEntries(
    range(storeCount).map(() => [randomUUID(), FULL_MONTH_ENTRY]),
  );
  return { productId: randomUUID(), cellId: "6gkz", period: "2027", entries };
}

test("a month of 3,000 stores that report daily is stored whole", async () => {
  const document = buildHistoryDocument(3000);
  const reference = getCellReference(backend.services.firestore, document);

  await reference.set(limitEntries(document));

  expect((await reference.get()).data()).toEqual(document);
});

test("past the bound the document still fits, without the stores whose last price is oldest", async () => {
  const document = buildHistoryDocument(6000);
  document.entries["inactive-store"] = encodeDayPrices(
    [{ observedAt: "2027-03-01", unitPriceCents: 499 }],
    "2027",
  );
  const reference = getCellReference(backend.services.firestore, document);

  await reference.set(limitEntries(document));

  const storeIds = Object.keys((await reference.get()).data()?.entries ?? {});
  expect(storeIds).toHaveLength(4424);
  expect(storeIds).not.toContain("inactive-store");
});

test("any days of a leap year survive encoding", () => {
  const property = fc.property(
    fc.subarray(range(366)),
    fc.integer({ min: 1, max: MAX_PRICE_CENTS }),
    (days, unitPriceCents) => {
      const prices = days.map((day) => ({
        observedAt: addLocalDays("2028-01-01", day),
        unitPriceCents,
      }));

      expect(decodeDayPrices(encodeDayPrices(prices, "2028"), "2028")).toEqual(
        prices,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});
