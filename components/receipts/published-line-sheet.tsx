import {
  getPrivateReason,
  isBlockingReason,
  type PrivateReason,
} from "@notinha/domain/receipts/private-reason";
import type {
  ReadReceipt,
  ReceiptDetail,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import { applyLineValues } from "@notinha/domain/receipts/reviewed-lines";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useUpdateReceiptLine } from "@/hooks/receipts/use-receipt-actions";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { PhotoButton } from "./photo-viewer";
import { AmountFields } from "./review/amount-fields";
import {
  getLineValues,
  type LineForm,
  type LineSheetOutput,
  lineSheetSchema,
  useLineForm,
} from "./review/line-form";
import { PrintedLineCard } from "./review/printed-line-card";
import { ProductField } from "./review/product-field";
import { NotFoundScreen } from "../shell/not-found-screen";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ErrorBanner } from "../ui/error-banner";
import { Row } from "../ui/row";
import { Sheet } from "../ui/screen";
import { Switch } from "../ui/switch";

/** Follows the form, so that correcting a blocked line enables its switch. */
function usePrivateReason(
  { control }: LineForm,
  line: ReceiptLine,
  { businessType }: ReceiptDetail,
): PrivateReason | null {
  const { data } = lineSheetSchema.safeParse(useWatch({ control }));
  const currentLine = data
    ? applyLineValues({ ...line, ...getLineValues(data) }, line)
    : line;
  return getPrivateReason(currentLine, businessType);
}

function ShareField({
  form,
  line,
  detail,
}: {
  form: LineForm;
  line: ReceiptLine;
  detail: ReceiptDetail;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const { field } = useController({ control: form.control, name: "shared" });
  const privateReason = usePrivateReason(form, line, detail);
  const isBlocked = isBlockingReason(privateReason);
  const isShared = field.value && !isBlocked;
  const privateLabel = t(
    privateReason ? `privateReasons.${privateReason}` : "private",
  );
  return (
    <RowGroup>
      <Row
        title={t("published.sharePrice")}
        subtitle={isShared ? t("review.shareOn") : privateLabel}
        trailingControl={
          <Switch
            label={t("published.sharePrice")}
            value={isShared}
            isDisabled={isBlocked}
            onValueChange={field.onChange}
          />
        }
      />
    </RowGroup>
  );
}

function LineEditor({
  content: { receipt, detail },
  line,
}: {
  content: ReadReceipt;
  line: ReceiptLine;
}): ReactNode {
  const { t } = useTranslation(["receipts", "common"]);
  const form = useLineForm(line);
  const { closeSheet } = useUnsavedChangesGuard(form);
  const { mutate, isPending, error } = useUpdateReceiptLine();

  function saveValues(output: LineSheetOutput): void {
    const reviewedLine = {
      ...getLineValues(output),
      id: line.id,
      shared: output.shared,
      amountsConfirmed: true,
    };
    mutate(
      { receiptId: receipt.id, line: reviewedLine },
      {
        onSuccess() {
          toast.success(t("published.lineSaved"));
          closeSheet();
        },
      },
    );
  }

  return (
    <Sheet
      title={t("line.editTitle")}
      actions={<PhotoButton imagePaths={receipt.imagePaths} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t("common:save")}
            isLoading={isPending}
            onPress={form.handleSubmit(saveValues)}
          />
        </>
      }
    >
      <PrintedLineCard line={line} imagePaths={receipt.imagePaths} />
      <ShareField form={form} line={line} detail={detail} />
      <ProductField form={form} candidates={[]} />
      <AmountFields control={form.control} />
    </Sheet>
  );
}

/** Corrects a line of a published receipt, or starts or stops sharing it. */
export function PublishedLineSheet({
  content,
  lineId,
}: {
  content: ReadReceipt;
  lineId: string;
}): ReactNode {
  const line = content.detail.lines.find(({ id }) => id === lineId);
  return line ? (
    <LineEditor content={content} line={line} />
  ) : (
    <NotFoundScreen />
  );
}
