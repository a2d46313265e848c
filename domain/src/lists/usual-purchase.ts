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

function findDefault(
  purchases: DefaultPurchase[],
  kind: string,
): DefaultPurchase | undefined {
  const baseLabel = getBaseKind(kind)?.label ?? kind;
  return findIncluded(purchases, kind) ?? findIncluded(purchases, baseLabel);
}

/** Sliced bread is not bought like rolls, so only another variety of the same sort of goods lends its amount. */
function findDefaultAmount(kind: string): PackSize | undefined {
  const purchase =
    findDefault(DEFAULT_LOOSE_PURCHASES, kind) ??
    DEFAULT_LOOSE_PURCHASES.find(
      (other) =>
        getKindFamily(other.kind) === getKindFamily(kind) &&
        isLooseKind(other.kind) === isLooseKind(kind),
    );
  return purchase?.size;
}

function findDefaultPackSize(kind: string): PackSize | undefined {
  const purchase =
    findDefault(DEFAULT_PACK_PURCHASES, kind) ??
    DEFAULT_PACK_PURCHASES.find((other) => other.kind === getKindFamily(kind));
  return purchase?.size;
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
      [...DEFAULT_LOOSE_PURCHASES, ...DEFAULT_PACK_PURCHASES],
      writtenKind,
    )?.kind ?? writtenKind;
  const nearbyPurchase =
    defaultKind === writtenKind ? undefined : findIncluded(nearby, writtenKind);
  const ownPurchase = own.find(({ kind }) => isNarrowerKind(writtenKind, kind));
  return (ownPurchase ?? nearbyPurchase)?.kind ?? defaultKind;
}

function completePurchase(
  writtenKind: string,
  habits: PurchaseHabits,
): UsualPurchase {
  const kind = chooseKind(
    DEFAULT_KINDS.get(writtenKind) ?? writtenKind,
    habits,
  );
  const ownPurchase = findIncluded(habits.own, kind);
  const defaultAmount = findDefaultAmount(kind);
  if (defaultAmount || isLooseKind(kind)) {
    const ownAmount =
      ownPurchase && getItemAmount(ownPurchase, ownPurchase.qty);
    return {
      kind,
      isPacked: false,
      size: ownAmount ?? defaultAmount ?? DEFAULT_LOOSE_AMOUNT,
    };
  }
  const defaultSize = findDefaultPackSize(kind);
  const nearbySize = defaultSize && findIncluded(habits.nearby, kind)?.size;
  return {
    kind,
    isPacked: true,
    size: ownPurchase?.size ?? nearbySize ?? defaultSize ?? null,
  };
}

/** Fills in what `writtenKind` leaves open from the user's purchases, then those nearby, then the vocabulary. */
export function findUsualPurchase(
  writtenKind: string,
  habits: PurchaseHabits,
  writtenSize: PackSize | null,
): UsualPurchase {
  const usual = completePurchase(writtenKind, habits);
  // "Achocolatado 200 ml" and "sabão 3 L" are not the usual powder.
  const isOtherForm = writtenSize?.unit === "ml" && usual.size?.unit === "g";
  return isOtherForm ? { ...usual, kind: writtenKind } : usual;
}
