import { compact } from "es-toolkit";

import { MAX_QUANTITY, MIN_QUANTITY, roundQuantity } from "../primitives";
import { describeProduct } from "../products/describe-product";
import { formatPackSize } from "../products/pack-size";
import type { PackSize } from "../products/product";
import { cleanText, truncateText } from "../text";
import { createFreeTextSubject } from "./free-text";
import { getPieceGrams } from "./item-amount";
import { getBaseKind, isLooseKind } from "./item-kind";
import {
  type AnyBrandSubject,
  type ItemContent,
  type ListSubject,
  MAX_FREE_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from "./list-item";
import { formatItemText } from "./list-text";
import { type ListEntry, parseList } from "./parsing/parse-list";
import type { WrittenQuantity } from "./parsing/written-quantity";
import {
  findUsualPurchase,
  type PurchaseHabits,
  type UsualPurchase,
} from "./usual-purchase";

type Amount = Pick<AnyBrandSubject, "size" | "unit"> & { qty: number };

/** Cans and one-litre cartons come wrapped by the dozen, and larger bottles by the half dozen. */
const BUNDLE_PACK_COUNTS = { small: 12, large: 6 };
const MAX_SMALL_PACK_AMOUNT = 1_000;
/** The smallest pack of toilet paper. Fewer "unidades" are packs. */
const MIN_ROLL_COUNT = 4;

/** The litres of a bin bag and the millilitres of a cup are not an amount to buy. */
const CONTAINER_KINDS = new Set([
  "Bacia",
  "Balde",
  "Copo",
  "Copo Descartável",
  "Lixeira",
  "Panela",
  "Saco de Lixo",
  "Saco para Alimentos",
]);

/** Splits at spaces where it can, and never inside a character. */
const FREE_TEXT_PART_PATTERN = new RegExp(
  String.raw`[^]{1,${MAX_FREE_TEXT_LENGTH}}(?= |$)|[^]{1,${MAX_FREE_TEXT_LENGTH}}(?![\uDC00-\uDFFF])`,
  "g",
);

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
  const hasPieces = usualAmount.unit === "un" || getPieceGrams(kind) !== null;
  return hasPieces && countUnit !== "pack"
    ? createPieceAmount(count)
    : createLooseAmount(usualAmount, count);
}

/** "2 papel higiênico" counts packs, and "12 rolos de papel higiênico" what they hold. */
function getPackedAmount(
  { count, countUnit, size }: WrittenQuantity,
  usualSize: PackSize | null,
): Amount {
  if (
    count !== null &&
    !size &&
    countUnit === "piece" &&
    usualSize?.unit === "un" &&
    count >= MIN_ROLL_COUNT
  )
    return createPieceAmount(count);
  const packSize = size ?? usualSize;
  const isLargePack = (packSize?.amount ?? 0) > MAX_SMALL_PACK_AMOUNT;
  const isBundle =
    countUnit === "bundle" && packSize !== null && packSize.unit !== "un";
  const bundleCount = isBundle
    ? BUNDLE_PACK_COUNTS[isLargePack ? "large" : "small"]
    : 1;
  const packCount = countUnit === "portion" ? 1 : (count ?? 1);
  return { size: packSize, unit: "un", qty: packCount * bundleCount };
}

function getAmount(quantity: WrittenQuantity, usual: UsualPurchase): Amount {
  return usual.isPacked
    ? getPackedAmount(quantity, usual.size)
    : getLooseAmount(quantity, usual.kind, usual.size);
}

/** Text past the length limit continues in further items, so that none is lost. */
export function createFreeTextItems(
  text: string,
  qty: number,
  checked: boolean,
): ItemContent[] {
  return compact(
    cleanText(text)
      .match(FREE_TEXT_PART_PATTERN)
      ?.map((part) => part.trim()) ?? [],
  ).map((part) => ({
    subject: createFreeTextSubject(part),
    qty,
    checked,
  }));
}

function createEntryItems(
  entry: ListEntry,
  habits: PurchaseHabits,
): ItemContent[] {
  const { kind: writtenKind, text, isChecked: checked } = entry;
  if (!writtenKind)
    return createFreeTextItems(
      entry.name,
      entry.name === text ? 1 : (entry.count ?? 1),
      checked,
    );

  const usual = findUsualPurchase(writtenKind.kind, habits);
  const capacity =
    CONTAINER_KINDS.has(writtenKind.baseKind) && entry.size?.unit === "ml"
      ? entry.size
      : null;
  const { qty, ...amount } = getAmount(
    capacity ? { ...entry, size: null } : entry,
    usual,
  );
  const note =
    entry.countUnit === "portion"
      ? text
      : compact([capacity && formatPackSize(capacity), entry.note]).join(", ");
  const category = getBaseKind(usual.kind)?.category ?? writtenKind.category;
  // The catalogue gives medicines no kind, because one never replaces another.
  const isKept =
    category === "pharmacy" ||
    note.length > MAX_NOTE_LENGTH ||
    qty > MAX_QUANTITY;
  if (isKept) return createFreeTextItems(text, 1, checked);
  return [
    {
      subject: { type: "anyBrand", kind: usual.kind, category, ...amount },
      qty: Math.max(roundQuantity(qty), MIN_QUANTITY),
      checked,
      typedText: text,
      ...(note && { note }),
    },
  ];
}

/** Returns the items that a typed or pasted `text` asks for. A single row is an item even when it reads like a heading. */
export function createTypedItems(
  text: string,
  habits: PurchaseHabits,
): ItemContent[] {
  const entries = parseList(text);
  if (entries.length === 0 && !/\S\s*\n\s*\S/.test(text))
    return createFreeTextItems(text, 1, false);
  return entries.flatMap((entry) => createEntryItems(entry, habits));
}

/** Returns the kinds and amounts that a free-text `item` names, or none unless all of its text is understood. */
export function parseFreeTextItem(
  item: ItemContent,
  habits: PurchaseHabits,
): ItemContent[] {
  if (item.subject.type !== "freeText") return [];
  const parsedItems = createTypedItems(formatItemText(item), habits);
  return parsedItems.some(({ subject }) => subject.type === "freeText")
    ? []
    : parsedItems.map((parsed) => ({ ...parsed, checked: item.checked }));
}

/** Returns the query that finds replacements for `subject`: a product's kind finds its other brands. */
export function getSearchText(subject: ListSubject): string {
  switch (subject.type) {
    case "product":
      return describeProduct(subject.name, subject.unit).kind ?? subject.name;
    case "anyBrand":
      return subject.kind;
    case "freeText":
      return getSuggestionQuery(subject.freeText);
  }
}

/** Returns what to search the catalogue for while one item is typed: its name and size, without its count. */
export function getSuggestionQuery(text: string): string {
  const [entry] = parseList(text);
  const size = entry?.kind && !isLooseKind(entry.kind.kind) ? entry.size : null;
  const query = compact([
    entry?.name ?? text,
    size && formatPackSize(size),
  ]).join(" ");
  return truncateText(query, MAX_FREE_TEXT_LENGTH);
}
