import type { ListSubject } from "@notinha/domain/lists/list-item";
import { findLastPurchase } from "@notinha/domain/lists/own-purchases";
import { areSizesEqual } from "@notinha/domain/products/pack-size";
import { useTranslation } from "react-i18next";

import { usePurchaseHistory } from "../purchases/use-purchases";
import { useFormat } from "../ui/use-format";

/** Returns a function that says what the user last paid for a subject. A pack of another size is priced by measure. */
export function usePaidPrice(): (
  subject: ListSubject,
) => { unitPriceCents: number; caption: string } | null {
  const { t } = useTranslation("lists");
  const { formatUnitPrice, formatPricePerMeasure } = useFormat();
  const history = usePurchaseHistory();

  return (subject) => {
    const lastPurchase = findLastPurchase(history, subject);
    if (!lastPurchase) return null;
    const { size, unit } = lastPurchase.product;
    const [{ unitPriceCents }] = lastPurchase.purchases;
    const hasOtherSize =
      subject.type === "anyBrand" && size && !areSizesEqual(size, subject.size);
    const price = hasOtherSize
      ? formatPricePerMeasure(unitPriceCents, size)
      : formatUnitPrice(unitPriceCents, unit);
    return { unitPriceCents, caption: t("youPaid", { price }) };
  };
}
