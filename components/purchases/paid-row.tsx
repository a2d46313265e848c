import { findPriceChange } from "@notinha/domain/purchases/price-changes";
import type {
  ProductHistory,
  Purchase,
} from "@notinha/domain/purchases/purchase-history";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { PaidPrice } from "./paid-price";
import { StoreAvatar } from "../ui/avatar";
import { Row } from "../ui/row";

/** One of `history.purchases`, which opens its receipt. */
export function PaidRow({
  history,
  purchase,
}: {
  history: ProductHistory;
  purchase: Purchase;
}): ReactNode {
  const { t } = useTranslation("purchases");
  const router = useRouter();
  const { formatDate, formatQuantity } = useFormat();
  const { unit } = history.product;
  const storeName = purchase.store?.name ?? t("unknownStore");
  return (
    <Row
      title={storeName}
      subtitle={joinDetails(
        formatDate(purchase.date, "medium"),
        unit === "un"
          ? t("packCount", { count: purchase.qty })
          : formatQuantity(purchase.qty, unit),
      )}
      leading={<StoreAvatar name={storeName} />}
      trailing={
        <PaidPrice
          cents={purchase.unitPriceCents}
          unit={unit}
          rate={
            findPriceChange(history, history.purchases.indexOf(purchase))?.rate
          }
        />
      }
      onPress={() => router.push(`/receipt/${purchase.receiptId}`)}
    />
  );
}
