import {
  createProductChoice,
  type DraftLine,
  insertLine,
  removeLine,
  saveLine,
} from "@notinha/domain/receipts/review/review-draft";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useReviewDraft } from "@/hooks/receipts/use-review-draft";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { AmountFields } from "./amount-fields";
import { getLineValues, type LineSheetOutput, useLineForm } from "./line-form";
import { PrintedLineCard } from "./printed-line-card";
import { ProductField } from "./product-field";
import { PhotoButton } from "../photo-viewer";
import { Button } from "../../ui/button";
import { ButtonRow } from "../../ui/button-row";
import { Sheet } from "../../ui/screen";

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
  const form = useLineForm(line);
  const { closeSheet } = useUnsavedChangesGuard(form);

  function saveValues(output: LineSheetOutput): void {
    const values = getLineValues(output);
    if (updateDraft((current) => saveLine(current, lineId, values)))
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
      <PrintedLineCard
        line={content.detail.lines.find(({ id }) => id === lineId)}
        imagePaths={content.receipt.imagePaths}
      />
      <ProductField
        form={form}
        candidates={line?.candidates.map(createProductChoice) ?? []}
      />
      <AmountFields control={form.control} />
    </Sheet>
  );
}
