import { zodResolver } from "@hookform/resolvers/zod";
import { guessCategory } from "@notinha/domain/products/describe-product";
import type { SaleUnit } from "@notinha/domain/products/product";
import { lineFormSchema } from "@notinha/domain/receipts/review/line-form";
import type {
  LineValues,
  ProductChoice,
} from "@notinha/domain/receipts/review/review-draft";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { useFormat } from "@/hooks/ui/use-format";
import { useLanguage } from "@/hooks/ui/use-language";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

/** `unit` is absent for a candidate, which was matched in the line's own unit. */
export type ChosenProduct = ProductChoice & { unit?: SaleUnit };

export const lineSheetSchema = lineFormSchema.extend({
  /** The product last chosen. It applies only while the form still has its name and its unit. */
  chosenProduct: z.custom<ChosenProduct | null>(),
  shared: z.boolean(),
});
export type LineSheetInput = z.input<typeof lineSheetSchema>;
export type LineSheetOutput = z.output<typeof lineSheetSchema>;
export type LineForm = UseFormReturn<LineSheetInput, unknown, LineSheetOutput>;

const NEW_LINE_VALUES: LineSheetInput = {
  productName: "",
  chosenProduct: null,
  qty: "1",
  unit: "un",
  unitPriceCents: "",
  shared: true,
};

export function useLineForm(
  line: (LineValues & { shared: boolean }) | undefined,
): LineForm {
  const { formatAmount } = useFormat();
  const language = useLanguage();
  return useForm({
    resolver: zodResolver(lineSheetSchema),
    defaultValues: line
      ? {
          productName: line.productName,
          chosenProduct: line,
          qty: formatQuantityInput(language, line.qty),
          unit: line.unit,
          unitPriceCents: formatAmount(line.unitPriceCents),
          shared: line.shared,
        }
      : NEW_LINE_VALUES,
  });
}

/** A price per kilogram is not a price per pack, so another unit makes the line a product of its own. */
export function getLinkedProduct({
  chosenProduct,
  productName,
  unit,
}: Pick<
  LineSheetInput,
  "chosenProduct" | "productName" | "unit"
>): ProductChoice | null {
  return chosenProduct?.productName === productName &&
    (chosenProduct.unit ?? unit) === unit
    ? chosenProduct
    : null;
}

export function getLineValues(output: LineSheetOutput): LineValues {
  const { productName, qty, unit, unitPriceCents } = output;
  const product = getLinkedProduct(output);
  return {
    productId: product?.productId ?? null,
    category: product?.category ?? guessCategory(productName),
    productName,
    qty,
    unit,
    unitPriceCents,
  };
}
