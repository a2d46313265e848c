import { splitProductName } from "@notinha/domain/lists/list-text";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";

import { useItemLabels } from "@/hooks/lists/use-item-labels";
import type { PriceCaption } from "@/hooks/lists/use-price-caption";
import { joinDetails } from "@/libs/format/join-details";

import { AmountPill } from "./amount-pill";
import { ChecklistRow, type ChecklistRowProps } from "./checklist-row";

type ItemRowProps = Pick<
  ChecklistRowProps,
  "item" | "isUnsent" | "onToggle" | "onEdit"
> & {
  priceCaption: PriceCaption;
};

/** Props are compared by value, because every snapshot creates new item objects. */
export const ItemRow = memo(function ItemRow({
  priceCaption,
  ...rowProps
}: ItemRowProps): ReactNode {
  const getItemLabels = useItemLabels();
  const { subject, checked, note } = rowProps.item;
  const { name, amount } = getItemLabels(rowProps.item);
  // Without its size, a product's name mostly fits on one line.
  const title =
    subject.type === "product" ? splitProductName(name) : { name, size: "" };
  return (
    <ChecklistRow
      {...rowProps}
      title={title.name}
      caption={joinDetails(title.size, note, priceCaption.text)}
      isCaptionHighlighted={priceCaption.isPriceDrop && !checked}
      trailing={<AmountPill amount={amount} />}
    />
  );
}, isEqual);
