import { roundQuantity } from "../primitives";
import type { PackSize, ProductSummary, SaleUnit } from "../products/product";
import { getKindEntry } from "../products/vocabulary/lexicon";
import { getBaseKind } from "./item-kind";
import type { AnyBrandSubject, ComparableSubject } from "./list-item";
import { PIECE_GRAMS_BY_KIND } from "./vocabulary/piece-weights";

/** Packs are often a little under the round amount that people write: 900 ml of oil, 395 g of condensed milk. */
const MAX_PACK_SHORTFALL = 0.1;

const SALE_UNIT_SIZES: Record<SaleUnit, PackSize> = {
  un: { amount: 1, unit: "un" },
  kg: { amount: 1_000, unit: "g" },
  l: { amount: 1_000, unit: "ml" },
};

export function getPieceGrams(kind: string): number | null {
  const baseKind = getBaseKind(kind);
  if (!baseKind) return null;
  // A roll's weight is not that of every bread, nor a chicken's that of its cuts.
  const grams =
    baseKind.category === "produce"
      ? getKindEntry(PIECE_GRAMS_BY_KIND, baseKind)
      : PIECE_GRAMS_BY_KIND.get(baseKind.label);
  return grams ?? null;
}

/** Returns the whole amount that an item asks for. */
export function getItemAmount(
  { size, unit }: Pick<AnyBrandSubject, "size" | "unit">,
  qty: number,
): PackSize {
  const unitSize = size ?? SALE_UNIT_SIZES[unit];
  return { amount: roundQuantity(unitSize.amount * qty), unit: unitSize.unit };
}

/** Grams count as millilitres, since labels of yoghurt, sauces and ice cream use either. */
function convertAmount(
  { amount, unit }: PackSize,
  targetUnit: PackSize["unit"],
  pieceGrams: number | null,
): number | null {
  if ((unit === "un") === (targetUnit === "un")) return amount;
  if (pieceGrams === null) return null;
  return unit === "un" ? amount * pieceGrams : amount / pieceGrams;
}

/**
 * Returns how many of a product's sale units reach an item's amount: whole packs, or kilograms of loose goods.
 * Returns null when the two cannot be compared, as for 500 g and a pack of unknown size.
 */
export function getPurchaseQuantity(
  subject: ComparableSubject,
  qty: number,
  product: Pick<ProductSummary, "size" | "unit">,
): number | null {
  if (subject.type === "product") return qty;
  const itemAmount = getItemAmount(subject, qty);
  const saleSize = product.size ?? SALE_UNIT_SIZES[product.unit];
  const amount = convertAmount(
    itemAmount,
    saleSize.unit,
    getPieceGrams(subject.kind),
  );
  if (product.unit !== "un")
    return amount && roundQuantity(amount / saleSize.amount);
  // "2 shampoos" are two packs, whatever they hold.
  if (amount === null) return itemAmount.unit === "un" ? Math.ceil(qty) : null;
  // Counted pieces are exact: 10 eggs are not a dozen.
  const shortfall = saleSize.unit === "un" ? 0 : MAX_PACK_SHORTFALL;
  const packCount = roundQuantity(amount / saleSize.amount);
  const wholePackCount = Math.floor(packCount);
  const isEnough = wholePackCount >= roundQuantity(packCount * (1 - shortfall));
  return Math.max(isEnough ? wholePackCount : wholePackCount + 1, 1);
}
