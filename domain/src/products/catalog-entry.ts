import { z } from "zod";

import { parseGlobalGtin } from "../fiscal/gtin";
import { getQueryWords } from "../search/filter-by-query";
import { createTextSchema } from "../text";
import { describeProduct } from "./describe-product";
import { parseDescription } from "./parse-description";
import { formatPrintedSize, splitPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";

const MAX_CELL_LENGTH = 500;

/** Returns the digits of a number as a spreadsheet saves it, or null when scientific notation has dropped some. */
function readCellDigits(text: string): string | null {
  const [, mantissa, exponent] = /^(\d[.,]?\d*)e\+?(\d+)$/i.exec(text) ?? [];
  if (!mantissa) return text.replace(/[.,]00?$/, "").replace(/[\s.,'="]/g, "");
  const digits = mantissa.replace(/[.,]/, "");
  const digitCount = Number(exponent) + 1;
  return digits.length >= digitCount ? digits.slice(0, digitCount) : null;
}

/** A row of a catalogue file, such as an extract of Open Food Facts. */
export const catalogRowSchema = z.object({
  gtin: z.string().transform((text, context) => {
    const digits = readCellDigits(text);
    const barcode = digits && /^\d+$/.test(digits) && parseGlobalGtin(digits);
    if (barcode) return barcode;
    context.addIssue(
      digits === null
        ? "The spreadsheet rounded the number; format the column as text"
        : "Not a global GTIN with a valid check digit",
    );
    return z.NEVER;
  }),
  name: createTextSchema(MAX_CELL_LENGTH).regex(/\p{L}/u, "Has no letters"),
  brand: createTextSchema(MAX_CELL_LENGTH).default(""),
  quantity: createTextSchema(MAX_CELL_LENGTH).default(""),
});

type CatalogRow = Record<"name" | "brand" | "quantity", string>;

/**
 * Returns the name with the quantity, unless it has a plausible one of its own. A count of pieces does not replace a
 * weight, and a quantity without a unit counts when the kind has only one.
 */
export function appendQuantity({ name, quantity }: CatalogRow): string {
  const size = /^\d+$/.test(quantity)
    ? parseDescription(`${name} ${quantity}`).size
    : splitPrintedSize(quantity).size;
  const nameSize = parseDescription(name).size;
  const needsSize =
    size &&
    (!nameSize || (nameSize.item.unit === "un" && size.item.unit === "g"));
  return needsSize ? `${name} ${formatPrintedSize(size)}` : name;
}

/**
 * Returns a row's full name. Of several brands, separated by commas, the first is the product's own. Beside a name that
 * has a known brand, the column often holds the manufacturer.
 */
export function formatCatalogName(row: CatalogRow): string {
  const nameWords = getQueryWords(row.name);
  const brands = row.brand.split(",");
  const hasBrand =
    describeProduct(row.name, "un").brand !== null ||
    brands.some((brand) =>
      getQueryWords(brand).some((word) => nameWords.includes(word)),
    );
  const name = hasBrand ? row.name : `${row.name} ${brands[0] ?? ""}`;
  return formatProductName(appendQuantity({ ...row, name }).normalize("NFKC"));
}
