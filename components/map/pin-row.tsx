import type { SaleUnit } from "@notinha/domain/products/product";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StoreRow } from "@/components/stores/store-row";
import { StoreAvatar } from "@/components/ui/avatar";
import { Price } from "@/components/ui/price";
import { Row } from "@/components/ui/row";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";
import type { StorePin } from "@/libs/map/store-pins";

/** A pin's store and price as a row that opens Store. */
export function PinRow({
  pin: { store, price },
  unit,
}: {
  pin: StorePin;
  unit?: SaleUnit;
}): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { formatAge } = useFormat();
  const { formatStoreDistance } = usePriceLabels();
  const isNarrow = useIsLayoutNarrow();
  if (!price) return <StoreRow store={store} />;
  const isStale = price.level === "stale";
  const details = joinDetails(
    store.branchName,
    formatStoreDistance(store),
    t("cheapest.seen", { age: formatAge(price.observedAt) }),
  );
  return (
    <Row
      title={store.name}
      subtitle={
        price.productName ? `${price.productName}\n${details}` : details
      }
      leading={!isNarrow && <StoreAvatar name={store.name} isMuted={isStale} />}
      trailing={
        <Price
          cents={price.unitPriceCents}
          unit={unit}
          size={
            price.level === "cheapest" && !isNarrow && !price.productName
              ? "lg"
              : "md"
          }
          color={isStale ? "secondaryText" : "text"}
        />
      }
      onPress={() => router.push(`/store/${store.id}`)}
    />
  );
}
