import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useItemLabels } from "@/hooks/lists/use-item-labels";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { AmountPill } from "./amount-pill";
import { ChecklistRow, type ChecklistRowProps } from "./checklist-row";

type ItemRowProps = Pick<
  ChecklistRowProps,
  "item" | "isUnsent" | "onToggle" | "onEdit"
> & {
  /** Null without a current price nearby, and undefined while that is not known. */
  lowestPriceCents: number | null | undefined;
  hasPriceDropped: boolean;
};

/** Props are compared by value, because every snapshot creates new item objects. */
export const ItemRow = memo(function ItemRow({
  lowestPriceCents,
  hasPriceDropped,
  ...rowProps
}: ItemRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatUnitPrice } = useFormat();
  const getItemLabels = useItemLabels();
  const { subject, checked, note } = rowProps.item;
  const { name, amount } = getItemLabels(rowProps.item);

  function formatPriceCaption(): string | null {
    if (subject.type === "freeText") return t("detail.noProduct");
    if (lowestPriceCents === undefined) return null;
    if (lowestPriceCents === null) return t("noPrice");
    const price = formatUnitPrice(lowestPriceCents, subject.unit);
    return t(hasPriceDropped ? "detail.droppedTo" : "fromPrice", { price });
  }

  return (
    <ChecklistRow
      {...rowProps}
      title={name}
      caption={joinDetails(note, !checked && formatPriceCaption())}
      isCaptionHighlighted={hasPriceDropped && !checked}
      trailing={<AmountPill amount={amount} />}
    />
  );
}, isEqual);
