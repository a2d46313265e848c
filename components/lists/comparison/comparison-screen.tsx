import type { RankedStore } from "@notinha/domain/lists/comparison";
import { partition } from "es-toolkit";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Footnote } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useComparison } from "@/hooks/lists/use-comparison";
import { useArea } from "@/hooks/accounts/use-user";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { CheapestStoreCard } from "./cheapest-store-card";
import { type ComparedList, ComparisonGate } from "./comparison-gate";
import { ComparisonSkeleton } from "./comparison-skeleton";
import { ExcludedItems } from "./excluded-items";
import { RankedStoreRow } from "./ranked-store-row";
import { StorePairRow } from "./store-pair-row";

function NoPricesState(): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const openTab = useOpenTab();
  const { radiusKm } = useArea();
  return (
    <EmptyState
      illustration="map"
      title={t("comparison.noPricesTitle")}
      message={t("comparison.noPricesMessage", { radiusKm })}
      action={{
        label: t("comparison.changeRadius"),
        onPress: () => router.push("/radius"),
      }}
      secondaryAction={{
        label: t("comparison.scanReceipt"),
        onPress: () => openTab("/scan"),
      }}
    />
  );
}

function StoreRanking({ list, items }: ComparedList): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { radiusKm } = useArea();
  const comparison = useComparison(items);
  const { ranking = [], bestPair, savingCents = null } = comparison.data ?? {};
  const itemCount = items.length;
  const [[cheapestStore = null, ...completeStores], partialStores] = partition(
    ranking,
    ({ pricedItemCount }) => pricedItemCount === itemCount,
  );

  function openBreakdown(stores: Pick<RankedStore, "store">[]): void {
    const storeIds = stores.map(({ store }) => store.id).join();
    router.push(`/breakdown/${list.id}?storeIds=${storeIds}`);
  }

  const summary = (
    <>
      {cheapestStore ? (
        <CheapestStoreCard
          rankedStore={cheapestStore}
          savingCents={savingCents}
          onPress={() => openBreakdown([cheapestStore])}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={t("comparison.noCompleteStoreTitle")}
          message={t("comparison.noCompleteStoreMessage")}
        />
      )}
      {bestPair && (
        <StorePairRow
          pair={bestPair}
          itemCount={itemCount}
          cheapestStore={cheapestStore}
          onPress={() => openBreakdown(bestPair.stores)}
        />
      )}
      <ExcludedItems list={list} isCollapsible />
    </>
  );

  return (
    <ListScreen
      variant="compact"
      title={list.name}
      actions={
        <IconButton
          icon="tune-variant"
          label={t("comparison.changeRadius")}
          onPress={() => router.push("/radius")}
        />
      }
      remote={comparison}
      skeleton={<ComparisonSkeleton />}
      listHeader={ranking.length > 0 && summary}
      sections={[
        {
          key: "complete",
          title: t("comparison.complete"),
          items: completeStores,
        },
        {
          key: "partial",
          title: t("comparison.partial"),
          items: partialStores,
        },
      ]}
      getKey={({ store }) => store.id}
      renderItem={(rankedStore) => (
        <RankedStoreRow
          rankedStore={rankedStore}
          itemCount={itemCount}
          cheapestTotalCents={cheapestStore?.totalCents ?? 0}
          onPress={() => openBreakdown([rankedStore])}
        />
      )}
      empty={ranking.length === 0 && <NoPricesState />}
      onEndReached={comparison.loadNextPage}
      listFooter={
        comparison.isLoadingNextPage ? (
          <SkeletonRows rowCount={2} leadingShape="circle" />
        ) : (
          ranking.length > 0 && (
            <Footnote>
              {t("comparison.basis", { radiusKm })}
              {savingCents ? ` ${t("comparison.savingBasis")}` : ""}
            </Footnote>
          )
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
