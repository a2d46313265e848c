import { buildLineReading } from "@/test/support/reading-factories";
import { buildReading } from "@/test/support/receipt-factories";

import { chooseReading } from "../choose-reading";
import type { ReceiptReading } from "../receipt-reading";

const ACCESS_KEY = "35270111222333000181650010000123451123456798";

/** The first pass has the more confident line, so it is chosen. */
function chooseBetweenPasses(
  chosen: Partial<ReceiptReading>,
  other: Partial<ReceiptReading>,
  storeConfidences = [1, 1],
) {
  return chooseReading(
    [chosen, other].map((fields, index) => ({
      result: buildReading({
        purchaseDate: "2027-01-09",
        lines: [
          buildLineReading({
            unitPriceCents: 499,
            confidence: 0.9 - index / 2,
          }),
        ],
        ...fields,
      }),
      isReconciled: false,
      isSumConfirmed: false,
      needsQrCode: false,
      storeConfidence: storeConfidences[index],
    })),
  );
}

test("another pass's total is taken when the chosen lines add up to it", () => {
  expect(
    chooseBetweenPasses({ totalCents: null }, { totalCents: 499 }),
  ).toMatchObject({
    totalCents: 499,
  });
});

test("another pass's total is ignored when the chosen lines contradict it", () => {
  expect(
    chooseBetweenPasses({ totalCents: null }, { totalCents: 4990 }),
  ).toMatchObject({ totalCents: null });
});

test("another pass's key is taken when it has the chosen CNPJ and month", () => {
  expect(chooseBetweenPasses({}, { accessKey: ACCESS_KEY })).toMatchObject({
    accessKey: ACCESS_KEY,
  });
});

test.each([{ taxId: "12ABC34501DE35" }, { purchaseDate: "2026-12-09" }])(
  "another pass's key is ignored when the chosen reading has %j",
  (fields) => {
    expect(
      chooseBetweenPasses(fields, { accessKey: ACCESS_KEY }),
    ).toMatchObject({
      accessKey: null,
    });
  },
);

test("the store is that of the pass that read it more clearly", () => {
  expect(
    chooseBetweenPasses(
      { storeName: "MERCADO SDL" },
      { storeName: "MERCADO SOL" },
      [0.9, 0.99],
    ),
  ).toMatchObject({ storeName: "MERCADO SOL" });
});

test("an address that names a city is preferred to a clearer one that does not", () => {
  const address = "RUA UM, 9, CENTRO, BAURU - SP";
  expect(
    chooseBetweenPasses(
      { address: "RUA UM, 9, CENTRO" },
      { address },
      [0.99, 0.9],
    ),
  ).toMatchObject({ address });
});
