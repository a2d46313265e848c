import { randomUUID } from "node:crypto";

import { MAX_PRICE_CENTS } from "@notinha/domain/primitives";
import { range } from "es-toolkit";

import { setUpTestBackend } from "@/test/support/backend";

import { decodeDayPrices, limitEntries, setDayPrice } from "../cell-entries";
import { type CellDocument, getCellReference } from "../collections";

const backend = setUpTestBackend();

/** The longest entry there is: the highest allowed price on each of 31 days. */
const FULL_MONTH_ENTRY = range(1, 32).reduce(
  (entry, day) =>
    setDayPrice(
      entry,
      `2027-03-${String(day).padStart(2, "0")}`,
      MAX_PRICE_CENTS,
    ),
  "",
);

function buildHistoryDocument(storeCount: number): CellDocument {
  const entries = Object.fromEntries(
    range(storeCount).map(() => [randomUUID(), FULL_MONTH_ENTRY]),
  );
  return { productId: randomUUID(), cellId: "6gkz", month: "2027-03", entries };
}

test("a month of 3,000 stores that report daily is stored whole", async () => {
  const document = buildHistoryDocument(3000);
  const reference = getCellReference(backend.services.firestore, document);

  await reference.set(limitEntries(document));

  expect((await reference.get()).data()).toEqual(document);
});

test("past the bound the document still fits, without the stores whose last price is oldest", async () => {
  const document = buildHistoryDocument(6000);
  document.entries["inactive-store"] = setDayPrice("", "2027-03-01", 499);
  const reference = getCellReference(backend.services.firestore, document);

  await reference.set(limitEntries(document));

  const storeIds = Object.keys((await reference.get()).data()?.entries ?? {});
  expect(storeIds).toHaveLength(4484);
  expect(storeIds).not.toContain("inactive-store");
});

test("removing a day's price leaves the other days in place", () => {
  const entry = setDayPrice(
    setDayPrice("", "2027-03-03", 549),
    "2027-03-31",
    499,
  );

  expect(
    decodeDayPrices(setDayPrice(entry, "2027-03-03", null), "2027-03"),
  ).toEqual([{ observedAt: "2027-03-31", unitPriceCents: 499 }]);
});
