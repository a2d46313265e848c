import { compact } from "es-toolkit";
import { z } from "zod";

import {
  idSchema,
  MAX_QUANTITY,
  quantitySchema,
  roundQuantity,
} from "../primitives";
import {
  packSizeSchema,
  productCategorySchema,
  productNameSchema,
  type ProductSummary,
  saleUnitSchema,
} from "../products/product";
import {
  cleanText,
  createTextSchema,
  normalizeText,
  truncateText,
} from "../text";
import { createListTextSchema } from "./stored-text";

export const MAX_FREE_TEXT_LENGTH = 120;
export const MAX_NOTE_LENGTH = 120;

/** Stored with the item, so that a list needs no catalogue to be shown offline. */
const displayFields = {
  category: productCategorySchema,
  unit: saleUnitSchema,
};

const productSubjectSchema = z.object({
  type: z.literal("product"),
  productId: idSchema,
  name: productNameSchema,
  ...displayFields,
});
export type ProductSubject = z.infer<typeof productSubjectSchema>;

/**
 * A kind, of any brand and pack size. The item's amount is `qty` times `size`. Without a `size`, `qty` counts
 * kilograms, litres or pieces, as `unit` says.
 */
export const anyBrandSubjectSchema = z.object({
  type: z.literal("anyBrand"),
  kind: productNameSchema,
  size: packSizeSchema.nullable(),
  ...displayFields,
});
export type AnyBrandSubject = z.infer<typeof anyBrandSubjectSchema>;

const freeTextSubjectSchema = z.object({
  type: z.literal("freeText"),
  freeText: createListTextSchema(MAX_FREE_TEXT_LENGTH),
  ...displayFields,
});

/** A subject that has prices. */
export const comparableSubjectSchema = z.discriminatedUnion("type", [
  productSubjectSchema,
  anyBrandSubjectSchema,
]);
export type ComparableSubject = z.infer<typeof comparableSubjectSchema>;

/** What an item refers to. */
const listSubjectSchema = z.discriminatedUnion("type", [
  productSubjectSchema,
  anyBrandSubjectSchema,
  freeTextSubjectSchema,
]);
export type ListSubject = z.infer<typeof listSubjectSchema>;

/** The part of an item that a member writes. */
export const itemContentSchema = z.object({
  subject: listSubjectSchema,
  qty: quantitySchema,
  checked: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH).optional(),
  /** The words that were understood as `subject`, which "keep as text" restores. */
  typedText: createTextSchema(MAX_FREE_TEXT_LENGTH).optional(),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

/** A write without `checked` leaves it as it is. */
export const itemWriteSchema = itemContentSchema.partial({ checked: true });
export type ItemWrite = z.infer<typeof itemWriteSchema>;

export const itemIdSchema = z.string().min(1).max(500);

function getProductItemId(productId: string): string {
  return `product:${productId}`;
}

export function getAnyBrandItemId({
  kind,
  size,
  unit,
}: Pick<AnyBrandSubject, "kind" | "size" | "unit">): string {
  const amount = size ? `${size.amount}${size.unit}` : unit;
  return `anyBrand:${normalizeText(kind)}:${amount}`;
}

/** The id derives from the subject, so two members who add the same thing offline get one row. */
export function getItemId(subject: ListSubject): string {
  switch (subject.type) {
    case "product":
      return getProductItemId(subject.productId);
    case "anyBrand":
      return getAnyBrandItemId(subject);
    case "freeText":
      return `text:${cleanText(subject.freeText).toLowerCase()}`;
  }
}

/** The id that version 1 gave, which its queued removals and its tombstones still hold. It ignored accents and emoji. */
export function getVersion1ItemId(subject: ListSubject): string {
  return subject.type === "freeText"
    ? `freeText:${normalizeText(subject.freeText) || subject.freeText}`
    : getItemId(subject);
}

export function createProductSubject({
  id,
  canonicalName,
  category,
  unit,
}: Pick<
  ProductSummary,
  "id" | "canonicalName" | "category" | "unit"
>): ProductSubject {
  return {
    type: "product",
    productId: id,
    name: canonicalName,
    category,
    unit,
  };
}

export function addQuantities(first: number, second: number): number {
  return Math.min(roundQuantity(first + second), MAX_QUANTITY);
}

export function joinNotes(first = "", second = ""): string {
  const notes = first.includes(second) ? [first] : compact([first, second]);
  return truncateText(notes.join(", "), MAX_NOTE_LENGTH);
}

/**
 * Returns the row that results from adding `added` to `items`. Two rows that are both still to buy, or both bought,
 * add up. Otherwise the one that is still to buy remains.
 */
export function mergeItems(
  items: ItemContent[],
  added: ItemContent,
): ItemContent {
  const itemId = getItemId(added.subject);
  const existing = items.find(({ subject }) => getItemId(subject) === itemId);
  if (!existing) return added;
  if (existing.checked !== added.checked)
    return added.checked ? existing : added;
  const note = joinNotes(existing.note, added.note);
  return {
    ...added,
    qty: addQuantities(existing.qty, added.qty),
    ...(note && { note }),
  };
}

/** Returns the rows that adding all of `addedItems` to `items` writes. */
export function mergeAllItems(
  items: ItemContent[],
  addedItems: ItemContent[],
): ItemContent[] {
  const mergedItems = new Map<string, ItemContent>();
  for (const added of addedItems) {
    const merged = mergeItems([...mergedItems.values(), ...items], added);
    mergedItems.set(getItemId(added.subject), merged);
  }
  return [...mergedItems.values()];
}
