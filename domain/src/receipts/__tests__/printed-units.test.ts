import { buildLineReading } from "@/test/support/reading-factories";

import { correctPrintedUnit, mayBeCase } from "../printed-units";

const BARCODE = "7891000100103";

test.each([
  ["LINGUICA CALABRESA", 1, BARCODE, "un"],
  ["LINGUICA CALABRESA 400G", 2, null, "un"],
  ["LINGUICA CALABRESA KG", 1, null, "kg"],
  ["LINGUICA CALABRESA", 0.845, BARCODE, "kg"],
])(
  "%s printed as %s KG with barcode %s is sold by %s",
  (rawText, qty, barcode, expected) => {
    const line = buildLineReading({ rawText, qty, barcode, unit: "kg" });

    expect(correctPrintedUnit(line).unit).toBe(expected);
  },
);

test.each([
  ["LEITE INTEGRAL 1L", "CX", 5988, true],
  ["CERVEJA LATA 350ML", "FD", 3590, true],
  ["LEITE INTEGRAL 1L", "CX", 499, false],
  ["LEITE INTEGRAL 12X1L", "CX", 5988, false],
  ["AZEITE 500ML", "UN", 3990, false],
])(
  "%s in %s at %s may be a case: %s",
  (rawText, printedUnit, unitPriceCents, expected) => {
    expect(
      mayBeCase(buildLineReading({ rawText, printedUnit, unitPriceCents })),
    ).toBe(expected);
  },
);
