import fc from "fast-check";

import { formatReceipt } from "@/dev/receipt-generator/format-receipt";
import { LAYOUT_NAMES } from "@/dev/receipt-generator/item-layouts";
import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";
import { getTotalCents } from "@/dev/receipt-generator/sample-receipt";
import {
  HEADER_ROWS,
  interpretTexts,
  listPrintedAmounts,
  listReadAmounts,
  READING_DATE,
  readTexts,
} from "@/test/support/reading-factories";

import {
  readingFailReasonSchema,
  receiptReadingSchema,
} from "../receipt-reading";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 6 };
/** Every layout has room for 19 characters of a description. */
const UNTRUNCATED_WORDS = /^.{1,19}(?= |$)/;
const receiptArbitrary = fc
  .tuple(fc.nat(100_000), fc.integer({ min: 1, max: 25 }))
  .map(([seed, lineCount]) =>
    createRandomReceipt(seed, lineCount, READING_DATE),
  );

describe.each(LAYOUT_NAMES)(
  "any generated receipt in the %s layout",
  (layout) => {
    it("gives its amounts and its total", () => {
      fc.assert(
        fc.property(receiptArbitrary, (receipt) => {
          const reading = readTexts(formatReceipt(receipt, { layout }));
          expect([listReadAmounts(reading), reading.totalCents]).toEqual([
            listPrintedAmounts(receipt),
            getTotalCents(receipt),
          ]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it("gives its descriptions", () => {
      fc.assert(
        fc.property(receiptArbitrary, (receipt) => {
          const items = receipt.items.map((item) => ({
            ...item,
            description: item.description.match(UNTRUNCATED_WORDS)?.[0] ?? "",
          }));

          const { lines } = readTexts(
            formatReceipt({ ...receipt, items }, { layout }),
          );

          expect(lines.map((line) => line.rawText)).toEqual(
            items.map((item) => item.description),
          );
        }),
        PROPERTY_OPTIONS,
      );
    });
  },
);

it("returns a valid result for any rows", () => {
  const rowArbitrary = fc.array(
    fc.constantFrom(
      "0",
      "1",
      "99999",
      "7891234567895",
      ",",
      "0,00",
      "4,99",
      " ",
      "-",
      "X",
      "KG",
      "ARROZ",
      "TOTAL",
      "DESCONTO",
    ),
    { maxLength: 9 },
  );
  fc.assert(
    fc.property(fc.array(rowArbitrary, { maxLength: 12 }), (rows) => {
      const result = interpretTexts([
        ...HEADER_ROWS,
        ...rows.map((parts) => parts.join("")),
      ]);
      const validation =
        "failReason" in result
          ? readingFailReasonSchema.safeParse(result.failReason)
          : receiptReadingSchema.safeParse(result);
      expect(validation.error).toBeUndefined();
    }),
    { seed: 1, numRuns: 150 },
  );
});
