import type { ProductChoice } from "@notinha/domain/receipts/review/review-draft";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useProductSuggestions } from "@/hooks/receipts/use-product-suggestions";

import {
  type ChosenProduct,
  getLinkedProduct,
  type LineForm,
} from "./line-form";
import { RowGroup } from "../../ui/card";
import { FormField } from "../../ui/form-field";
import { ProductIcon } from "../../ui/product-icon";
import { Row } from "../../ui/row";

const MAX_SUGGESTION_COUNT = 4;

type ProductFieldProps = { form: LineForm; candidates: ProductChoice[] };

/** A product's name, with the catalogue's suggestions under it while the user is choosing. */
export function ProductField({
  form,
  candidates,
}: ProductFieldProps): ReactNode {
  const { t } = useTranslation("receipts");
  const [name, product, unit] = useWatch({
    control: form.control,
    name: ["productName", "chosenProduct", "unit"],
  });
  const [isChoosing, setIsChoosing] = useState(candidates.length > 0);
  const searchResults = useProductSuggestions(isChoosing ? name : "");
  const isNameUnchanged = name === product?.productName;
  const linkedId = getLinkedProduct({
    chosenProduct: product,
    productName: name,
    unit,
  })?.productId;
  const suggestions = uniqBy(
    [...(isNameUnchanged ? candidates : []), ...searchResults],
    ({ productId }) => productId,
  )
    .filter(({ productId }) => productId !== linkedId)
    .slice(0, MAX_SUGGESTION_COUNT);

  function chooseSuggestion(suggestion: ChosenProduct): void {
    form.setValue("productName", suggestion.productName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue("chosenProduct", suggestion, { shouldDirty: true });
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
              leading={
                <ProductIcon
                  name={suggestion.productName}
                  category={suggestion.category}
                  size="sm"
                />
              }
              onPress={() => chooseSuggestion(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
