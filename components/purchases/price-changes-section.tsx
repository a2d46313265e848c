import { listReceiptPriceChanges } from "@notinha/domain/purchases/price-changes";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePurchaseHistory } from "@/hooks/purchases/use-purchases";
import { useFormat } from "@/hooks/ui/use-format";

import { PaidPrice } from "./paid-price";
import { useOpenPurchase } from "./purchased-product-row";
import { RowGroup } from "../ui/card";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Section } from "../ui/section";

const COLLAPSED_ROW_COUNT = 4;

/** What a published receipt's products cost against the user's purchase before, or nothing when none changed. */
export function PriceChangesSection({
  receiptId,
}: {
  receiptId: string;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const { formatDate, formatUnitPrice } = useFormat();
  const openPurchase = useOpenPurchase();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listReceiptPriceChanges(
    usePurchaseHistory().products,
    receiptId,
  );
  const shownChanges = isExpanded
    ? changes
    : changes.slice(0, COLLAPSED_ROW_COUNT);
  if (changes.length === 0) return null;
  return (
    <Section title={t("changes.title")}>
      <RowGroup>
        {shownChanges.map(({ history, purchase, previous, rate }) => (
          <Row
            key={history.key}
            title={history.product.canonicalName}
            subtitle={t("changes.previous", {
              price: formatUnitPrice(
                previous.unitPriceCents,
                history.product.unit,
              ),
              date: formatDate(previous.date),
            })}
            leading={
              <ProductIcon
                name={history.product.canonicalName}
                category={history.product.category}
              />
            }
            trailing={
              <PaidPrice
                cents={purchase.unitPriceCents}
                unit={history.product.unit}
                rate={rate}
              />
            }
            onPress={() => openPurchase(history)}
          />
        ))}
        {shownChanges.length < changes.length && (
          <Row
            isCompact
            titleColor="primary"
            title={t("changes.showAll", { changeCount: changes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
