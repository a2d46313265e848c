import type { PackSize } from "../products/product";
import { getTerms } from "../products/vocabulary/lexicon";
import { getPieceGrams } from "./item-amount";
import { getKindFamily } from "./item-kind";
import type { AnyBrandSubject } from "./list-item";
import type { WrittenQuantity } from "./parsing/written-quantity";
import type { UsualPurchase } from "./usual-purchase";
import { CONTAINER_SIZES } from "./vocabulary/container-sizes";
import { BERRY_GRAMS_BY_KIND } from "./vocabulary/piece-weights";

type Amount = Pick<AnyBrandSubject, "size" | "unit"> & { qty: number };

/** Cans and one-litre cartons come wrapped by the dozen, and larger bottles by the half dozen. */
const BUNDLE_PACK_COUNTS = { small: 12, large: 6 };
const MAX_SMALL_PACK_AMOUNT = 1_000;
/** A smaller count of toilet paper, buns or strawberries means packs. */
const MIN_PIECE_COUNT = 4;

/** Returns the size that a word of `text` implies for `kind`: 350 ml for "lata de coca". */
export function findContainerSize(kind: string, text: string): PackSize | null {
  const family = getKindFamily(kind);
  const terms = getTerms(text);
  const container = CONTAINER_SIZES.find(
    ({ families, words }) =>
      families.includes(family) && words.some((word) => terms.includes(word)),
  );
  return container?.size ?? null;
}

function createPieceAmount(qty: number): Amount {
  return { size: null, unit: "un", qty };
}

function createLooseAmount({ amount, unit }: PackSize, count: number): Amount {
  if (unit === "un") return createPieceAmount(amount * count);
  return {
    size: null,
    unit: unit === "g" ? "kg" : "l",
    qty: (amount * count) / 1_000,
  };
}

/** "10 pães" counts pieces, and "2 bandejas de morango" the usual amount twice. */
function getLooseAmount(
  { count, countUnit, size }: WrittenQuantity,
  kind: string,
  usualAmount: PackSize,
): Amount {
  if (size) return createLooseAmount(size, count ?? 1);
  if (count === null || countUnit === "portion")
    return createLooseAmount(usualAmount, 1);
  const berryGrams = BERRY_GRAMS_BY_KIND.get(kind);
  if (berryGrams && countUnit !== "pack" && count >= MIN_PIECE_COUNT)
    return createLooseAmount({ amount: berryGrams, unit: "g" }, count);
  const hasPieces = usualAmount.unit === "un" || getPieceGrams(kind) !== null;
  return hasPieces && countUnit !== "pack"
    ? createPieceAmount(count)
    : createLooseAmount(usualAmount, count);
}

/** "2 papel higiênico" counts packs, while "12 rolos de papel higiênico" and "8 pães de hambúrguer" count what they hold. */
function isPieceCount(
  { count, countUnit, size }: WrittenQuantity,
  kind: string,
  usualSize: PackSize | null,
): boolean {
  if (size || (count ?? 0) < MIN_PIECE_COUNT) return false;
  return getPieceGrams(kind) === null
    ? countUnit === "piece" && usualSize?.unit === "un"
    : countUnit === "piece" || countUnit === null;
}

function getPackedAmount(
  quantity: WrittenQuantity,
  kind: string,
  usualSize: PackSize | null,
): Amount {
  const { countUnit, size } = quantity;
  const count = countUnit === "portion" ? 1 : (quantity.count ?? 1);
  if (isPieceCount(quantity, kind, usualSize))
    return { size: { amount: count, unit: "un" }, unit: "un", qty: 1 };
  // "Caixa de leite com 12" holds twelve of the usual cartons.
  if (size?.unit === "un" && usualSize?.unit === "ml")
    return { size: usualSize, unit: "un", qty: count * size.amount };

  const packSize = size ?? usualSize;
  const isLargePack = (packSize?.amount ?? 0) > MAX_SMALL_PACK_AMOUNT;
  const isBundle =
    countUnit === "bundle" && packSize !== null && packSize.unit !== "un";
  const bundleCount = isBundle
    ? BUNDLE_PACK_COUNTS[isLargePack ? "large" : "small"]
    : 1;
  return { size: packSize, unit: "un", qty: count * bundleCount };
}

/** Returns what `quantity` asks for, with what it leaves open taken from `usual`. */
export function getWrittenAmount(
  quantity: WrittenQuantity,
  usual: UsualPurchase,
): Amount {
  return usual.isPacked
    ? getPackedAmount(quantity, usual.kind, usual.size)
    : getLooseAmount(quantity, usual.kind, usual.size);
}
