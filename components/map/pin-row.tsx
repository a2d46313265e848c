import type { SaleUnit } from "@notinha/domain/products/product";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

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
  const isStale = price?.level === "stale";
  return (
    <Row
      title={store.name}
      subtitle={joinDetails(
        formatStoreDistance(store),
        price
          ? t("cheapest.seen", { age: formatAge(price.observedAt) })
          : store.address,
      )}
      leading={!isNarrow && <StoreAvatar name={store.name} isMuted={isStale} />}
      trailing={
        price && (
          <Price
            cents={price.unitPriceCents}
            unit={unit}
            size={price.level === "cheapest" && !isNarrow ? "lg" : "md"}
            color={isStale ? "secondaryText" : "text"}
          />
        )
      }
      hasChevron={!price}
      onPress={() => router.push(`/store/${store.id}`)}
    />
  );
}
