import { formatKind } from "./describe-product";
import { parseDescription } from "./parse-description";
import type { SaleUnit } from "./product";
import { respellProductName } from "./respell-name";
import { GENERIC_KINDS } from "./vocabulary/kinds";

const MAX_CODE_LENGTH = 2;

/** `kind` identifies loose goods in every store, together with the sale unit. */
export type LooseGoods = { kind: string; name: string };

/** Returns the kind and variety of unbranded goods that are sold by weight or by the piece, or null for any other line. */
export function findLooseGoods({
  rawText,
  barcode,
  unit,
}: {
  rawText: string;
  barcode: string | null;
  unit: SaleUnit;
}): LooseGoods | null {
  const description = parseDescription(rawText);
  const { words, kind: baseKind, size } = description;
  const kind = formatKind(description);
  if (!kind || !baseKind?.isLoose || size) return null;

  const isCut = baseKind.category === "meat" || baseKind.category === "fish";
  const hasBrand = words.some(({ role }) => role === "brand");
  // "Carne Moída Patinho" and "Carne Moída Acém" are two products of one kind.
  const hasOtherNoun = words.some(
    ({ role, isKindName }) => role === "kind" && !isKindName,
  );
  if (isCut && (hasBrand || hasOtherNoun || unit === "un")) return null;

  // An unknown word is usually a grade or an origin. It is the cut in "Carne X", and a brand on a tray with a barcode.
  const hasUnknownWord = words.some(
    ({ role, text }) => role === "unknown" && text.length > MAX_CODE_LENGTH,
  );
  const isPackaged = barcode !== null && unit === "un";
  if (
    (hasUnknownWord || hasBrand) &&
    (isPackaged || GENERIC_KINDS.has(baseKind.label))
  )
    return null;
  return { kind, name: respellProductName(kind) };
}
