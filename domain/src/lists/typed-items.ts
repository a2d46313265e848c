import { compact } from "es-toolkit";

import { MAX_QUANTITY, MIN_QUANTITY, roundQuantity } from "../primitives";
import { describeProduct } from "../products/describe-product";
import { formatPackSize } from "../products/pack-size";
import { cleanText, truncateText } from "../text";
import { createFreeTextSubject } from "./free-text";
import { getBaseKind, isLooseKind } from "./item-kind";
import {
  type ItemContent,
  joinNotes,
  type ListSubject,
  MAX_FREE_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from "./list-item";
import { formatItemText } from "./list-text";
import { type ListEntry, parseList } from "./parsing/parse-list";
import { findUsualPurchase, type PurchaseHabits } from "./usual-purchase";
import { findContainerSize, getWrittenAmount } from "./written-amount";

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

  const size = entry.size ?? findContainerSize(writtenKind.kind, text);
  const usual = findUsualPurchase(writtenKind.kind, habits, size);
  const capacity =
    CONTAINER_KINDS.has(writtenKind.baseKind) && entry.size?.unit === "ml"
      ? entry.size
      : null;
  const { qty, ...amount } = getWrittenAmount(
    { ...entry, size: capacity ? null : size },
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
  return entries.flatMap((entry) =>
    createEntryItems(entry, habits).map((item) =>
      entry.annotation
        ? { ...item, note: joinNotes(item.note, entry.annotation) }
        : item,
    ),
  );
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
