import type { PackSize, ProductKind } from "../products/product";
import { getItemAmount } from "./item-amount";
import {
  getBaseKind,
  getKindFamily,
  isKindIncluded,
  isLooseKind,
  isNarrowerKind,
} from "./item-kind";
import {
  DEFAULT_KINDS,
  DEFAULT_LOOSE_PURCHASES,
  DEFAULT_PACK_PURCHASES,
  type DefaultPurchase,
} from "./vocabulary/default-purchases";

/** What fills the gaps of a typed item. Each list is ordered from the most bought. */
export type PurchaseHabits = {
  /** `qty` is what the user buys at a time, in `unit`. */
  own: (ProductKind & { qty: number })[];
  nearby: ProductKind[];
};

export const NO_HABITS: PurchaseHabits = { own: [], nearby: [] };

/** `size` is one pack, or null for a pack of any size. Of weighed or counted goods it is the amount bought at a time. */
export type UsualPurchase =
  | { kind: string; isPacked: true; size: PackSize | null }
  | { kind: string; isPacked: false; size: PackSize };

const DEFAULT_LOOSE_AMOUNT: PackSize = { amount: 1_000, unit: "g" };

function findIncluded<Purchase extends { kind: string }>(
  purchases: Purchase[],
  kind: string,
): Purchase | undefined {
  return purchases.find((purchase) => isKindIncluded(kind, purchase.kind));
}

/** Sliced bread is not bought like rolls, so only another variety of the same sort of goods lends its size. */
function findDefault(
  purchases: DefaultPurchase[],
  kind: string,
): DefaultPurchase | undefined {
  const baseLabel = getBaseKind(kind)?.label ?? kind;
  return (
    findIncluded(purchases, kind) ??
    findIncluded(purchases, baseLabel) ??
    purchases.find(
      (purchase) =>
        getKindFamily(purchase.kind) === getKindFamily(kind) &&
        isLooseKind(purchase.kind) === isLooseKind(kind),
    )
  );
}

/**
 * The user's own habit always narrows a kind. What others buy does so only where the variant matters enough for the
 * vocabulary to have a default: beans are black in Rio, but any detergent will do.
 */
function chooseKind(
  writtenKind: string,
  { own, nearby }: PurchaseHabits,
): string {
  const defaultKind =
    findIncluded(
      [...DEFAULT_PACK_PURCHASES, ...DEFAULT_LOOSE_PURCHASES],
      writtenKind,
    )?.kind ?? writtenKind;
  const nearbyPurchase =
    defaultKind === writtenKind ? undefined : findIncluded(nearby, writtenKind);
  const ownPurchase = own.find(({ kind }) => isNarrowerKind(writtenKind, kind));
  return (ownPurchase ?? nearbyPurchase)?.kind ?? defaultKind;
}

/** Fills in what `writtenKind` leaves open from the user's purchases, then those nearby, then the vocabulary. */
export function findUsualPurchase(
  writtenKind: string,
  habits: PurchaseHabits,
): UsualPurchase {
  const kind = chooseKind(
    DEFAULT_KINDS.get(writtenKind) ?? writtenKind,
    habits,
  );
  const ownPurchase = findIncluded(habits.own, kind);
  const defaultAmount = findDefault(DEFAULT_LOOSE_PURCHASES, kind)?.size;
  if (defaultAmount || isLooseKind(kind)) {
    const ownAmount =
      ownPurchase && getItemAmount(ownPurchase, ownPurchase.qty);
    return {
      kind,
      isPacked: false,
      size: ownAmount ?? defaultAmount ?? DEFAULT_LOOSE_AMOUNT,
    };
  }
  const defaultSize = findDefault(DEFAULT_PACK_PURCHASES, kind)?.size;
  const nearbySize = defaultSize && findIncluded(habits.nearby, kind)?.size;
  return {
    kind,
    isPacked: true,
    size: ownPurchase?.size ?? nearbySize ?? defaultSize ?? null,
  };
}
