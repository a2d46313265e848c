import { findCheapestPrice } from "@notinha/domain/prices/price";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAlert } from "@/hooks/alerts/use-alerts";
import { useToday } from "@/hooks/core/use-today";
import { useProductPrices } from "@/hooks/prices/use-prices";

import { AlertForm } from "./alert-form";
import { RemoteFallback } from "../ui/remote-content";
import { Sheet } from "../ui/screen";
import { SkeletonRows } from "../ui/skeleton";

export function SetAlertSheet({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation("alerts");
  const today = useToday();
  const productPrices = useProductPrices(productId);
  const alert = useAlert(
    "product",
    productPrices.data?.product.id ?? productId,
  );

  if (!productPrices.data) {
    return (
      <Sheet title={t("form.title")}>
        <RemoteFallback
          remote={productPrices}
          skeleton={<SkeletonRows rowCount={3} />}
        />
      </Sheet>
    );
  }
  const { product, prices } = productPrices.data;
  return (
    <AlertForm
      product={product}
      bestPriceCents={findCheapestPrice(prices, today)?.unitPriceCents ?? null}
      savedCondition={alert?.condition ?? null}
    />
  );
}
