import { maxBy, meanBy } from "es-toolkit";

import { parseDescription } from "../products/parse-description";
import type { ProductCategory } from "../products/product";
import { isKnownGrocer } from "../stores/chain-names";
import { type BusinessType, businessTypeSchema } from "./business-type";
import { BUSINESS_WORDS, containsWord } from "./business-words";
import type { LineReading } from "./receipt-reading";
import type { Sections } from "./split-sections";

/** `nameTexts` has no address, since a street or a shopping centre can be named after any trade. */
type Issuer = { nameTexts: string[]; taxId: string | null };
type Line = Pick<LineReading, "rawText" | "unit" | "barcode">;

/** A trade in the name outweighs the lines, which score at most 1, since pharmacies and petrol stations sell groceries too. */
const NAME_SCORE = 1.1;
const LABEL_SCORE = 0.6;
/** Less than the lines, since a chain of grocers runs petrol stations and pharmacies under the same CNPJ root. */
const CHAIN_SCORE = 0.6;
/** A grocer's receipt has a few lines of any type, so a type needs more than this to beat `other`. */
const DEFAULT_SCORE = 0.25;
/** How strongly a category shows a grocer, where it is less than 1: other businesses sell these too. */
const CATEGORY_SCORES: Partial<Record<ProductCategory, number>> = {
  beverages: 0.5,
  alcohol: 0.5,
  personalCare: 0.5,
  household: 0.2,
};
const MEDICINE_DOSE = /\d ?MC?G\b/;

/** Returns the type of business that sells `line`, and how strongly the line shows it. */
function classifyLine(line: Line): { type: BusinessType; score: number } {
  // A barcode is on a packed product, such as a frozen pizza.
  const type = businessTypeSchema.options.find(
    (option) =>
      !(option === "foodService" && line.barcode) &&
      containsWord([line.rawText], BUSINESS_WORDS[option].items),
  );
  if (type) return { type, score: 1 };
  const { kind, size } = parseDescription(line.rawText);
  if (kind?.category === "pharmacy" || MEDICINE_DOSE.test(line.rawText))
    return { type: "pharmacy", score: 1 };
  if (!kind) return { type: "grocery", score: line.unit === "kg" ? 1 : 0 };
  // A shop's drink has a volume or a barcode.
  if (kind.category === "beverages" && !size && !line.barcode)
    return { type: "foodService", score: 1 };
  return { type: "grocery", score: CATEGORY_SCORES[kind.category] ?? 1 };
}

/** Classifies the issuer by the trade in its name, the labels that its trade prints, and what it sold. */
export function findBusinessType(
  { headerRows, footerRows }: Sections,
  { nameTexts, taxId }: Issuer,
  lines: Line[],
): BusinessType {
  const labelTexts = [...headerRows, ...footerRows].map(({ text }) => text);
  const lineTypes = lines.map(classifyLine);
  const scoreType = (type: BusinessType) =>
    (containsWord(nameTexts, BUSINESS_WORDS[type].names) ? NAME_SCORE : 0) +
    (type === "grocery" && isKnownGrocer(taxId) ? CHAIN_SCORE : 0) +
    (containsWord(labelTexts, BUSINESS_WORDS[type].labels) ? LABEL_SCORE : 0) +
    (meanBy(lineTypes, (line) => (line.type === type ? line.score : 0)) || 0) +
    (type === "other" ? DEFAULT_SCORE : 0);
  return maxBy(businessTypeSchema.options, scoreType) ?? "other";
}
