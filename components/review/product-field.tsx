import type {
  LineFormInput,
  LineFormOutput,
} from "@notinha/domain/review/line-form";
import type { ProductChoice } from "@notinha/domain/review/review-draft";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { FormField } from "@/components/ui/form-field";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { useProductSuggestions } from "@/hooks/receipts/use-product-suggestions";

const MAX_SUGGESTION_COUNT = 4;

type ProductFieldProps = {
  form: UseFormReturn<LineFormInput, unknown, LineFormOutput>;
  /** The product last chosen. It applies only while the field still has its name. */
  product: ProductChoice | null;
  candidates: ProductChoice[];
  onChoose: (product: ProductChoice) => void;
};

/** A product's name, with the catalogue's suggestions under it while the user is choosing. */
export function ProductField({
  form,
  product,
  candidates,
  onChoose,
}: ProductFieldProps): ReactNode {
  const { t } = useTranslation("receipts");
  const name = useWatch({ control: form.control, name: "productName" });
  const [isChoosing, setIsChoosing] = useState(candidates.length > 0);
  const searchResults = useProductSuggestions(isChoosing ? name : "");
  const isNameUnchanged = name === product?.productName;
  const linkedId = isNameUnchanged ? product.productId : null;
  const suggestions = uniqBy(
    [...(isNameUnchanged ? candidates : []), ...searchResults],
    ({ productId }) => productId,
  )
    .filter(({ productId }) => productId !== linkedId)
    .slice(0, MAX_SUGGESTION_COUNT);

  function chooseSuggestion(suggestion: ProductChoice): void {
    form.setValue("productName", suggestion.productName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    onChoose(suggestion);
    setIsChoosing(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <FormField
        control={form.control}
        name="productName"
        label={t("line.product")}
        hint={t(linkedId ? "line.linkedProduct" : "line.newProduct")}
        invalidMessage={t("line.productInvalid")}
        autoCapitalize="words"
        returnKeyType="next"
        onFocus={() => setIsChoosing(true)}
        onSubmitEditing={() => form.setFocus("qty")}
      />
      {isChoosing && suggestions.length > 0 && (
        <RowGroup aria-label={t("line.suggestions")}>
          {suggestions.map((suggestion) => (
            <Row
              key={suggestion.productId}
              isCompact
              title={suggestion.productName}
              leading={<ProductIcon category={suggestion.category} size="sm" />}
              onPress={() => chooseSuggestion(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
