import { zodResolver } from "@hookform/resolvers/zod";
import { guessCategory } from "@notinha/domain/products/describe-product";
import {
  createProductChoice,
  type DraftLine,
  insertLine,
  removeLine,
  saveLine,
} from "@notinha/domain/receipts/review/review-draft";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useReviewDraft } from "@/hooks/receipts/use-review-draft";
import { useFormat } from "@/hooks/ui/use-format";
import { useLanguage } from "@/hooks/ui/use-language";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { formatQuantityInput } from "@/libs/lists/quantity-input";

import { AmountFields } from "./amount-fields";
import {
  type LineSheetInput,
  type LineSheetOutput,
  lineSheetSchema,
} from "./line-form";
import { ProductField } from "./product-field";
import { PhotoButton } from "../photo-viewer";
import { Button } from "../../ui/button";
import { ButtonRow } from "../../ui/button-row";
import { ReceiptCard } from "../../ui/receipt-card";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/screen";
import { Text } from "../../ui/text";

function useDefaultValues(line: DraftLine | undefined): LineSheetInput {
  const { formatAmount } = useFormat();
  const language = useLanguage();
  if (!line)
    return {
      productName: "",
      chosenProduct: null,
      qty: "1",
      unit: "un",
      unitPriceCents: "",
    };
  return {
    productName: line.productName,
    chosenProduct: line,
    qty: formatQuantityInput(language, line.qty),
    unit: line.unit,
    unitPriceCents: formatAmount(line.unitPriceCents),
  };
}

/** Edits the draft's line with `lineId`, or adds one under that id. */
export function LineSheet({
  content,
  lineId,
}: {
  content: ReadReceipt;
  lineId: string;
}): ReactNode {
  const { t } = useTranslation(["receipts", "common"]);
  const { draft, updateDraft } = useReviewDraft(content);
  // A snapshot from the first render, so that the sheet does not change while it closes.
  const [line] = useState(draft.lines.find(({ id }) => id === lineId));
  const form = useForm({
    resolver: zodResolver(lineSheetSchema),
    defaultValues: useDefaultValues(line),
  });
  const { closeSheet } = useUnsavedChangesGuard(form);

  function saveValues({ chosenProduct, ...values }: LineSheetOutput): void {
    const { productId, category } =
      chosenProduct?.productName === values.productName
        ? chosenProduct
        : { productId: null, category: guessCategory(values.productName) };
    if (
      updateDraft((current) =>
        saveLine(current, lineId, { ...values, productId, category }),
      )
    )
      closeSheet();
  }

  function removeWithUndo(removedLine: DraftLine): void {
    const index = draft.lines.findIndex(({ id }) => id === lineId);
    if (!updateDraft((current) => removeLine(current, lineId))) return;
    closeSheet();
    const toastId = toast(t("line.removed"), {
      action: {
        label: t("common:undo"),
        onClick() {
          updateDraft((current) => insertLine(current, index, removedLine));
          toast.dismiss(toastId);
        },
      },
    });
  }

  return (
    <Sheet
      title={t(line ? "line.editTitle" : "line.addTitle")}
      actions={<PhotoButton imagePaths={content.receipt.imagePaths} />}
      footer={
        <ButtonRow>
          {line && (
            <Button
              variant="destructive"
              label={t("line.remove")}
              onPress={() => removeWithUndo(line)}
            />
          )}
          <Button
            label={t("common:save")}
            onPress={form.handleSubmit(saveValues)}
          />
        </ButtonRow>
      }
    >
      {line?.rawText ? (
        <ReceiptCard>
          <Row
            isCompact
            title={
              <Text variant="badge" color="secondaryText">
                {t("line.printed")}
              </Text>
            }
            subtitle={
              <Text selectable variant="receipt">
                {line.rawText}
              </Text>
            }
          />
        </ReceiptCard>
      ) : null}
      <ProductField
        form={form}
        candidates={line?.candidates.map(createProductChoice) ?? []}
      />
      <AmountFields control={form.control} />
    </Sheet>
  );
}
