import type { CartLine } from "@notinha/domain/estimates/cart-line";
import { getDistinctWords } from "@notinha/domain/lists/shopping-trip";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Price } from "@/components/ui/price";
import { useItemLabels } from "@/hooks/lists/use-item-labels";
import { usePaidPrice } from "@/hooks/lists/use-paid-price";
import { usePriceSource } from "@/hooks/lists/use-price-source";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { ChecklistRow, type ChecklistRowProps } from "../checklist-row";

type ShoppingRowProps = Pick<
  ChecklistRowProps,
  "item" | "isUnsent" | "onToggle" | "onEdit"
> & {
  line: CartLine | undefined;
  /** The other member who put the item in the cart. */
  checkerName: string | undefined;
};

/** Props are compared by value, because every snapshot creates new item objects. */
export const ShoppingRow = memo(function ShoppingRow({
  line,
  checkerName,
  ...rowProps
}: ShoppingRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const { formatNumber } = useFormat();
  const getItemLabels = useItemLabels();
  const getPaidPrice = usePaidPrice();
  const describeSource = usePriceSource();
  const { subject, qty, checked, note } = rowProps.item;
  const { summary } = getItemLabels(rowProps.item);
  const isCurrent = line?.source === "current";

  /** Says which brand to take, and how many packs when that is not the item's own count. */
  function formatPick({ product, quantity, lastPrice }: CartLine): string {
    // An estimate rests on a brand that nobody has seen at this store.
    if (subject.type === "product" || !lastPrice) return "";
    const words = getDistinctWords(product.canonicalName, summary);
    const hasOtherCount =
      product.unit === "un" && quantity > 1 && quantity !== qty;
    return hasOtherCount ? `${formatNumber(quantity)} × ${words}` : words;
  }

  function formatBasis(): string | undefined {
    if (line?.lastPrice) return describeSource(line);
    return getPaidPrice(subject)?.caption ?? (line && t("shopping.estimated"));
  }

  const checkCaption =
    checkerName === undefined
      ? ""
      : t("shopping.checkedBy", { name: checkerName || t("unnamedMember") });
  return (
    <ChecklistRow
      {...rowProps}
      title={summary}
      caption={
        checked
          ? checkCaption
          : joinDetails(note, line && formatPick(line), formatBasis())
      }
      trailing={
        line && (
          <Price
            size="sm"
            cents={line.totalCents}
            precision={isCurrent ? "exact" : "approximate"}
            color={isCurrent ? "text" : "secondaryText"}
          />
        )
      }
    />
  );
}, isEqual);
