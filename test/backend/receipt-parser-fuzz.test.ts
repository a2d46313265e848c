import { interpretPhotos } from "@notinha/domain/reading/interpret-photos";
import {
  readingFailReasonSchema,
  receiptReadingSchema,
} from "@notinha/domain/reading/receipt-reading";
import fc from "fast-check";
import { z } from "zod";

import { formatReceipt } from "@/dev/receipt-generator/format-receipt";
import { LAYOUT_NAMES } from "@/dev/receipt-generator/item-layouts";
import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";

import { buildRows, READING_DATE } from "../support/reading-factories";

// A reading is stored without another check, so one outside the schema would make its receipt unreadable.
const resultSchema = z.union([
  receiptReadingSchema,
  z.object({ failReason: readingFailReasonSchema }),
]);

const fragment = fc.oneof(
  fc.string({ maxLength: 150, size: "max" }),
  fc.stringMatching(/^[0-9 ,.X-]{0,30}$/),
  fc.constantFrom(
    " 0,00 ",
    " 99999999,99 ",
    " 0,000 KG X ",
    " DESCONTO ",
    " TOTAL ",
    " 31/02/2026 25:61 ",
  ),
);

/** A generated receipt with parts of its rows replaced. */
const corruptedRows = fc
  .tuple(
    fc.nat(100_000),
    fc.constantFrom(...LAYOUT_NAMES),
    fc.array(
      fc.record({
        rowIndex: fc.nat(),
        start: fc.nat(48),
        length: fc.nat(12),
        text: fragment,
      }),
    ),
  )
  .map(([seed, layout, replacements]) => {
    const rows = formatReceipt(createRandomReceipt(seed, 5, READING_DATE), {
      layout,
    });
    for (const { rowIndex, start, length, text } of replacements) {
      const index = rowIndex % rows.length;
      const row = rows[index] ?? "";
      rows[index] = row.slice(0, start) + text + row.slice(start + length);
    }
    return rows;
  });

test.each([
  ["arbitrary rows", fc.array(fragment, { maxLength: 30 })],
  ["corrupted receipts", corruptedRows],
])(
  "photos of %s give a valid reading or a fail reason",
  (_description, rows) => {
    fc.assert(
      fc.property(fc.array(rows, { minLength: 1, maxLength: 2 }), (photos) => {
        const { result } = interpretPhotos(
          photos.map(buildRows),
          null,
          READING_DATE,
        );

        expect(resultSchema.safeParse(result).error).toBeUndefined();
      }),
      { seed: 1, numRuns: 100 },
    );
  },
);
