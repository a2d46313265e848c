import { lineFormSchema } from "@notinha/domain/receipts/review/line-form";
import type { ProductChoice } from "@notinha/domain/receipts/review/review-draft";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

export const lineSheetSchema = lineFormSchema.extend({
  /** The product last chosen. It applies only while `productName` is still its name. */
  chosenProduct: z.custom<ProductChoice | null>(),
});
export type LineSheetInput = z.input<typeof lineSheetSchema>;
export type LineSheetOutput = z.output<typeof lineSheetSchema>;
export type LineForm = UseFormReturn<LineSheetInput, unknown, LineSheetOutput>;
