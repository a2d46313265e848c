import { z } from "zod";

import { parseQuantityInput } from "../decimal-input";
import {
  type PackSize,
  packSizeSchema,
  saleUnitSchema,
} from "../products/product";
import { createTextSchema } from "../text";
import { createFreeTextSubject } from "./free-text";
import {
  type ItemContent,
  type ListSubject,
  MAX_FREE_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
} from "./list-item";
import { splitQuantity } from "./parsing/written-quantity";

export const quantityFormSchema = z.object({
  qty: z.string().transform(parseQuantityInput).pipe(z.number()),
});

/** Returns null for an empty text, which is any size, and undefined for one that is not a size. */
function parseSizeInput(text: string): PackSize | null | undefined {
  if (text === "") return null;
  const { size, count, countUnit, name } = splitQuantity(text);
  if (name !== "") return undefined;
  return (
    size ??
    (count && countUnit === "piece" ? { amount: count, unit: "un" } : undefined)
  );
}

/** `name` is the text of a free-text item, the kind of a kind, and unused for a product. */
export const itemFormSchema = quantityFormSchema.extend({
  name: createTextSchema(MAX_FREE_TEXT_LENGTH).min(1),
  size: createTextSchema(MAX_FREE_TEXT_LENGTH)
    .transform(parseSizeInput)
    .pipe(packSizeSchema.nullable()),
  unit: saleUnitSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
});
export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormValues = z.output<typeof itemFormSchema>;

function applySubjectFields(
  subject: ListSubject,
  { name, size, unit }: ItemFormValues,
): ListSubject {
  switch (subject.type) {
    case "product":
      return subject;
    case "anyBrand":
      return {
        ...subject,
        kind: name,
        size: unit === "un" ? size : null,
        unit,
      };
    case "freeText":
      return name === subject.freeText
        ? subject
        : { ...createFreeTextSubject(name), unit };
  }
}

export function applyItemForm(
  { subject, checked, typedText }: ItemContent,
  values: ItemFormValues,
): ItemContent {
  const { qty, note } = values;
  return {
    subject: applySubjectFields(subject, values),
    qty,
    checked,
    ...(note && { note }),
    ...(typedText && { typedText }),
  };
}
