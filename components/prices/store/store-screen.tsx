import { MAX_SEARCH_QUERY_LENGTH } from "@notinha/domain/prices/operations";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { HeroSkeleton } from "@/components/prices/hero";
import { ProductRow } from "@/components/prices/product-row";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useOperationQuery } from "@/hooks/core/use-operation";
import { useToday } from "@/hooks/core/use-today";
import { useOpenNameReport } from "@/hooks/moderation/use-report-name";
import { useStorePrices } from "@/hooks/prices/use-store-prices";
import { useDebouncedValue } from "@/hooks/ui/use-debounced-value";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { StoreHero } from "./store-hero";
import { StoreLevelCard } from "./store-level-card";

export function StoreScreen({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  const openTab = useOpenTab();
  const openNameReport = useOpenNameReport();
  const today = useToday();
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());
  // The header keeps its store while a search loads or fails.
  const overview = useStorePrices(storeId);
  const prices = useStorePrices(storeId, query);
  const level = useOperationQuery("getStoreLevel", { storeId }).data?.level;
  const store = overview.data?.store;
  const [currentItems, staleItems] = partition(
    prices.data?.items ?? [],
    (item) => isCurrentPrice(item, today),
  );

  function loadNextPage(): void {
    if (prices.hasNextPage && !prices.isFetching) void prices.fetchNextPage();
  }

  return (
    <ListScreen
      title={store?.name}
      hero={
        store ? (
          <StoreHero store={store} />
        ) : (
          !overview.error && <HeroSkeleton radius="full" />
        )
      }
      actions={
        store && (
          <IconButton
            icon="flag-outline"
            label={t("nameReport.title")}
            onPress={() => openNameReport("store", store.id, store.name)}
          />
        )
      }
      remote={prices}
      listHeader={
        Boolean(overview.data?.items.length) && (
          <>
            {level && <StoreLevelCard level={level} />}
            <SearchField
              value={text}
              onChangeText={setText}
              maxLength={MAX_SEARCH_QUERY_LENGTH}
              placeholder={t("store.searchPlaceholder")}
            />
          </>
        )
      }
      sections={[
        { key: "current", title: t("store.latestPrices"), items: currentItems },
        { key: "stale", title: t("store.olderPrices"), items: staleItems },
      ]}
      getKey={({ product }) => product.id}
      renderItem={({ product, ...price }) => (
        <ProductRow
          product={product}
          price={price}
          onPress={() => router.push(`/product/${product.id}`)}
        />
      )}
      onEndReached={loadNextPage}
      listFooter={prices.isFetchingNextPage && <SkeletonRows rowCount={2} />}
      empty={
        <EmptyState
          illustration={query ? "search" : "receipt"}
          title={
            query ? t("search.emptyTitle", { query }) : t("store.emptyTitle")
          }
          message={t(query ? "store.noMatchMessage" : "store.emptyMessage")}
          action={{
            label: t("scanReceipt"),
            icon: "line-scan",
            onPress: () => openTab("/scan"),
          }}
        />
      }
    />
  );
}
