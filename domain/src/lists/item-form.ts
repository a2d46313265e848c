import { z } from "zod";

import { parseQuantityInput } from "../decimal-input";
import { freeTextSubjectSchema, type ListSubject } from "./list-item";

export const quantityFormSchema = z.object({
  qty: z.string().transform(parseQuantityInput).pipe(z.number()),
});

type ItemFormSchema = z.ZodType<
  { qty: number; freeText: string },
  { qty: string; freeText: string }
>;

/** Only a free-text item has a text to edit. */
export function createItemFormSchema(subject: ListSubject): ItemFormSchema {
  return quantityFormSchema.extend({
    freeText:
      subject.type === "freeText"
        ? freeTextSubjectSchema.shape.freeText
        : z.string(),
  });
}
