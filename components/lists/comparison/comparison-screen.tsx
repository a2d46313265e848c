import {
  type StoreComparison,
  type ComparisonView,
  comparisonViewSchema,
  getDefaultView,
  type NearbyStore,
} from "@notinha/domain/lists/comparison";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Footnote } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useArea } from "@/hooks/accounts/use-user";
import { useComparison } from "@/hooks/lists/use-comparison";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { type ComparedList, ComparisonGate } from "./comparison-gate";
import { ComparisonSkeleton } from "./comparison-skeleton";
import { useCurrentView, useEstimateView } from "./comparison-views";
import { ExcludedItems } from "./excluded-items";
import { FreeTextOffer } from "./free-text-offer";
import { ScopeChips } from "./scope-chips";
import { ShopButton } from "./shop-button";

const EMPTY_COMPARISON: StoreComparison = {
  current: { ranking: [], savingCents: null, bestPair: null },
  estimate: {
    ranking: [],
    unpricedItemIds: [],
    typicalTotalCents: null,
    bestPair: null,
  },
  isFromOwnPrices: false,
  nextPageIndex: null,
};

function NoPricesState(): ReactNode {
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const openTab = useOpenTab();
  const { radiusKm } = useArea();
  return (
    <EmptyState
      illustration="map"
      title={t("noPricesTitle")}
      message={t("noPricesMessage", { radiusKm })}
      action={{
        label: t("changeRadius"),
        onPress: () => router.push("/radius"),
      }}
      secondaryAction={{
        label: t("scanReceipt"),
        onPress: () => openTab("/scan"),
      }}
    />
  );
}

function StoreRanking(comparedList: ComparedList): ReactNode {
  const { list, items, listItems, scope } = comparedList;
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const isNarrow = useIsLayoutNarrow();
  const remote = useComparison(items);
  const comparison = remote.data ?? EMPTY_COMPARISON;
  const [chosenView, setChosenView] = useState<ComparisonView | null>(null);
  const view = chosenView ?? getDefaultView(comparison, items.length);
  const hasPrices =
    comparison.current.ranking.length + comparison.estimate.ranking.length > 0;

  function openBreakdown(stores: NearbyStore[]): void {
    const storeIds = stores.map(({ store }) => store.id).join();
    router.push({
      pathname: "/breakdown/[id]",
      params: { id: list.id, storeIds, view, scope },
    });
  }

  const input = { ...comparedList, comparison, onOpen: openBreakdown };
  const views = {
    current: useCurrentView(input),
    estimate: useEstimateView(input),
  };
  const { shopStore, summary, notes, sections, footnote } = views[view];

  return (
    <ListScreen
      variant="compact"
      title={list.name}
      actions={
        <IconButton
          icon="tune-variant"
          label={t("changeRadius")}
          onPress={() => router.push("/radius")}
        />
      }
      remote={remote}
      skeleton={<ComparisonSkeleton />}
      listHeader={
        <>
          <ScopeChips list={list} scope={scope} />
          {hasPrices && (
            <>
              {summary}
              <SegmentedControl
                options={comparisonViewSchema.options.map((value) => ({
                  value,
                  label: t(`views.${value}`),
                }))}
                value={view}
                onValueChange={setChosenView}
              />
              {notes}
              <ExcludedItems listId={list.id} items={listItems} isCollapsible />
            </>
          )}
          <FreeTextOffer listId={list.id} items={listItems} />
        </>
      }
      sections={sections}
      getKey={({ storeId }) => storeId}
      renderItem={({ content }) => content}
      empty={!hasPrices && <NoPricesState />}
      footer={
        shopStore && (
          <ShopButton
            listId={list.id}
            storeId={shopStore.id}
            label={
              isNarrow
                ? t("shopAtBest")
                : t("shopAt", { storeName: shopStore.name })
            }
          />
        )
      }
      onEndReached={remote.loadNextPage}
      listFooter={
        remote.isLoadingNextPage ? (
          <SkeletonRows rowCount={2} leadingShape="circle" />
        ) : (
          hasPrices && <Footnote>{footnote}</Footnote>
        )
      }
    />
  );
}

export function ComparisonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ComparisonGate listId={id}>
      {(comparedList) => <StoreRanking {...comparedList} />}
    </ComparisonGate>
  );
}
