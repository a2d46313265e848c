import {
  isSavingRepresentative,
  type NearbyStore,
  type StoreComparison,
} from "@notinha/domain/lists/comparison";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useArea } from "@/hooks/accounts/use-user";

import type { ComparedList } from "./comparison-gate";
import { CurrentSummary } from "./current-summary";
import { EstimateSummary } from "./estimate-summary";
import { EstimatedStoreRow } from "./estimated-store-row";
import { RankedStoreRow } from "./ranked-store-row";
import { StorePairRow } from "./store-pair-row";
import { UnpricedItems } from "./unpriced-items";

type RankingEntry = { storeId: string; content: ReactNode };

/** What one view puts into the Comparison screen. */
export type ViewContent = {
  /** The best store, unless it may be private. */
  shopStore: StoreSummary | null;
  summary: ReactNode;
  notes: ReactNode;
  sections: { key: string; title?: string; items: RankingEntry[] }[];
  footnote: string;
};

type ViewInput = ComparedList & {
  comparison: StoreComparison;
  onOpen: (stores: NearbyStore[]) => void;
};

export function useCurrentView({
  comparison: { current },
  list,
  items,
  listItems,
  onOpen,
}: ViewInput): ViewContent {
  const { t } = useTranslation("comparison");
  const { radiusKm } = useArea();
  const { ranking, bestPair, savingCents } = current;
  const itemCount = items.length;
  const [[bestStore = null, ...completeStores], partialStores] = partition(
    ranking,
    ({ pricedItemCount }) => pricedItemCount === itemCount,
  );
  const listRows = (stores: typeof ranking): RankingEntry[] =>
    stores.map((rankedStore) => ({
      storeId: rankedStore.store.id,
      content: (
        <RankedStoreRow
          rankedStore={rankedStore}
          ranking={ranking}
          itemCount={itemCount}
          onPress={() => onOpen([rankedStore])}
        />
      ),
    }));

  return {
    shopStore: bestStore?.store ?? null,
    summary: (
      <CurrentSummary
        comparison={current}
        itemCount={itemCount}
        listItemCount={list.items.length}
        showsSaving={isSavingRepresentative(itemCount, listItems.length)}
        onOpen={onOpen}
      />
    ),
    notes: bestPair && (
      <StorePairRow
        pair={bestPair}
        view="current"
        itemCount={itemCount}
        bestTotalCents={bestStore?.totalCents ?? null}
        onPress={() => onOpen(bestPair.stores)}
      />
    ),
    sections: [
      {
        key: "complete",
        title:
          itemCount === list.items.length
            ? t("current.complete")
            : t("current.completeForPart", { count: itemCount }),
        items: listRows(completeStores),
      },
      {
        key: "partial",
        title: t("current.partial"),
        items: listRows(partialStores),
      },
    ],
    footnote: [
      t("current.basis", { radiusKm }),
      ...(savingCents ? [t("current.savingBasis")] : []),
    ].join(" "),
  };
}

export function useEstimateView({
  comparison: { estimate, isFromOwnPrices },
  list,
  items,
  listItems,
  onOpen,
}: ViewInput): ViewContent {
  const { t } = useTranslation("comparison");
  const { radiusKm } = useArea();
  const { ranking, bestPair, unpricedItemIds } = estimate;
  const itemCount = items.length - unpricedItemIds.length;
  const [[bestStore = null, ...reliableStores], uncertainStores] = partition(
    ranking,
    ({ hasEnoughEvidence }) => hasEnoughEvidence,
  );
  const listRows = (stores: typeof ranking): RankingEntry[] =>
    stores.map((estimatedStore) => ({
      storeId: estimatedStore.store.id,
      content: (
        <EstimatedStoreRow
          estimatedStore={estimatedStore}
          estimate={estimate}
          onPress={() => onOpen([estimatedStore])}
        />
      ),
    }));

  return {
    shopStore: isFromOwnPrices ? null : (bestStore?.store ?? null),
    summary: (
      <EstimateSummary
        estimate={estimate}
        itemCount={itemCount}
        listItemCount={list.items.length}
        showsSaving={isSavingRepresentative(itemCount, listItems.length)}
        onOpen={onOpen}
      />
    ),
    notes: (
      <>
        {isFromOwnPrices && (
          <Banner
            tone="neutral"
            icon="receipt-text-outline"
            title={t("estimate.ownBasisTitle")}
            message={t("estimate.ownBasisMessage")}
          />
        )}
        {bestPair && (
          <StorePairRow
            pair={bestPair}
            view="estimate"
            itemCount={itemCount}
            bestTotalCents={bestStore?.totalCents ?? null}
            onPress={() => onOpen(bestPair.stores)}
          />
        )}
        <UnpricedItems items={items} itemIds={unpricedItemIds} />
      </>
    ),
    sections: [
      { key: "reliable", items: listRows(reliableStores) },
      {
        key: "uncertain",
        title: t("estimate.fewPrices"),
        items: listRows(uncertainStores),
      },
    ],
    footnote: t(isFromOwnPrices ? "estimate.ownBasis" : "estimate.basis", {
      radiusKm,
    }),
  };
}
