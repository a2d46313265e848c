import type { ReceiptLine } from "@notinha/domain/receipts/receipt";
import {
  canShareLine,
  type DraftLine,
  setLineShared,
} from "@notinha/domain/receipts/review/review-draft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { UpdateDraft } from "@/hooks/receipts/use-review-draft";

import { LineCaption } from "../line-caption";
import { ProductIcon } from "../../ui/product-icon";
import { Row } from "../../ui/row";
import { Switch } from "../../ui/switch";

export type ReviewLineProps = {
  line: DraftLine;
  /** Undefined for a line that the user added. */
  readLine: ReceiptLine | undefined;
  isShared: boolean;
  updateDraft: UpdateDraft;
  onEdit: () => void;
};

export function ShareSwitch({
  line,
  isShared,
  updateDraft,
}: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  return (
    <Switch
      label={t("review.shareLine", { productName: line.productName })}
      value={isShared}
      isDisabled={!canShareLine(line)}
      onValueChange={(shared) =>
        updateDraft((draft) => setLineShared(draft, line.id, shared))
      }
    />
  );
}

export function ReviewLineRow(props: ReviewLineProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { line, readLine, isShared, onEdit } = props;
  return (
    <Row
      title={line.productName}
      subtitle={
        <LineCaption
          line={line}
          discountCents={readLine?.discountCents ?? 0}
          isPrivate={!isShared}
          privateReason={line.privateReason}
        />
      }
      leading={<ProductIcon name={line.productName} category={line.category} />}
      // The key keeps a recycled cell's switch from animating to the next line's value.
      trailingControl={<ShareSwitch key={line.id} {...props} />}
      accessibilityHint={t("line.editTitle")}
      onPress={onEdit}
    />
  );
}
