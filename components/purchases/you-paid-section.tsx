import type { ProductIdentity } from "@notinha/domain/purchases/purchase-history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProductHistory } from "@/hooks/purchases/use-purchases";

import { PaidRow } from "./paid-row";
import { useOpenPurchase } from "./purchased-product-row";
import { RowGroup } from "../ui/card";
import { Row } from "../ui/row";
import { Section } from "../ui/section";

const MAX_ROW_COUNT = 2;

/** The user's latest purchases of `product`, or nothing. */
export function YouPaidSection({
  product,
}: {
  product: ProductIdentity;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const history = useProductHistory(product);
  const openPurchase = useOpenPurchase();
  if (!history) return null;
  const { purchases } = history;
  return (
    <Section title={t("youPaid")}>
      <RowGroup>
        {purchases.slice(0, MAX_ROW_COUNT).map((purchase) => (
          <PaidRow
            key={purchase.receiptId}
            history={history}
            purchase={purchase}
          />
        ))}
        {purchases.length > MAX_ROW_COUNT && (
          <Row
            isCompact
            hasChevron
            titleColor="primary"
            title={t("allPurchases", { purchaseCount: purchases.length })}
            onPress={() => openPurchase(history)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
