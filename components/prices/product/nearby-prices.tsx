import {
  type AreaPrice,
  findCheapestPrice,
  sortPrices,
} from "@notinha/domain/prices/price";
import { keyBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyAreaCard } from "@/components/prices/empty-area-card";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useToday } from "@/hooks/core/use-today";
import { useOpenDirections } from "@/hooks/prices/use-open-directions";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import type { ProductPrices } from "@/hooks/prices/use-prices";
import { joinDetails } from "@/libs/format/join-details";

import { StorePriceRow } from "./store-price-row";

const COLLAPSED_ROW_COUNT = 3;
/** The expand button is as tall as a row, so hiding a single row saves no space. */
const MAX_UNCOLLAPSED_ROW_COUNT = COLLAPSED_ROW_COUNT + 1;

export function NearbyPrices({
  product,
  prices,
  stores,
  title,
}: ProductPrices & { title?: string }): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  const today = useToday();
  const openDirections = useOpenDirections();
  const { radius } = usePriceLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [selectedPrice, setSelectedPrice] = useState<AreaPrice | null>(null);

  const storesById = keyBy(stores, ({ id }) => id);
  // A cached response can be days old, so the prices are sorted again for today.
  const rows = sortPrices(prices, today).flatMap((price) => {
    const store = storesById[price.storeId];
    return store ? { ...price, store } : [];
  });
  if (rows.length === 0)
    return (
      <EmptyAreaCard
        icon="tag-search"
        title={t("product.emptyTitle")}
        message={t("product.emptyMessage", { radius })}
      />
    );

  const cheapestPrice = findCheapestPrice(rows, today);
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows =
    isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;

  function openMenu(price: AreaPrice): void {
    setSelectedPrice(price);
    setIsMenuVisible(true);
  }

  function listActions({
    store,
    observedAt,
    unitPriceCents,
  }: AreaPrice): MenuAction[] {
    const params = {
      productId: product.id,
      storeId: store.id,
      observedAt,
      unitPriceCents,
    };
    return [
      {
        label: t("product.openStore"),
        onPress: () => router.push(`/store/${store.id}`),
      },
      {
        label: t("directions"),
        onPress: () => openDirections(store),
      },
      {
        label: t("report.title"),
        isDestructive: true,
        onPress: () => router.push({ pathname: "/report-price", params }),
      },
    ];
  }

  return (
    <Section title={title} footnote={t("product.pricesNote", { radius })}>
      {!cheapestPrice && (
        <Banner
          icon="clock-alert-outline"
          title={t("product.noCurrentPrice")}
        />
      )}
      <RowGroup>
        {visibleRows.map((price) => (
          <StorePriceRow
            key={price.store.id}
            product={product}
            price={price}
            listedStores={stores}
            cheapestPrice={cheapestPrice}
            onPress={() => openMenu(price)}
          />
        ))}
        {isCollapsible && (
          <Button
            variant="text"
            label={
              isExpanded
                ? t("product.showFewer")
                : t("product.showAll", { storeCount: rows.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
      {selectedPrice && (
        <ActionMenu
          isVisible={isMenuVisible}
          title={joinDetails(
            selectedPrice.store.name,
            selectedPrice.store.address,
          )}
          actions={listActions(selectedPrice)}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Section>
  );
}
