import type {
  ComparisonItem,
  ComparisonView,
  StoreBreakdown,
} from "@notinha/domain/lists/comparison";
import { getItemId } from "@notinha/domain/lists/list-item";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { ListScreen } from "@/components/ui/list-screen";
import { useCartBreakdown } from "@/hooks/lists/use-comparison";
import { useOpenDirections } from "@/hooks/prices/use-open-directions";

import { type BreakdownEntry, BreakdownRow } from "./breakdown-row";
import { BreakdownSummary } from "./breakdown-summary";
import { type ComparedList, ComparisonGate } from "./comparison-gate";
import { ExcludedItems } from "./excluded-items";
import { ShopButton } from "./shop-button";

function listStoreEntries(
  items: ComparisonItem[],
  { lines }: StoreBreakdown,
): BreakdownEntry[] {
  const linesByItemId = new Map(lines.map((line) => [line.itemId, line]));
  return items.flatMap((item) => {
    const line = linesByItemId.get(getItemId(item.subject));
    return line ? { item, line } : [];
  });
}

function listMissingEntries(
  items: ComparisonItem[],
  stores: StoreBreakdown[],
): BreakdownEntry[] {
  const pricedItemIds = new Set(
    stores.flatMap(({ lines }) => lines.map(({ itemId }) => itemId)),
  );
  return items
    .filter(({ subject }) => !pricedItemIds.has(getItemId(subject)))
    .map((item) => ({ item, line: null }));
}

function Breakdown({
  list,
  items,
  listItems,
  storeIds,
  view,
}: ComparedList & { storeIds: string[]; view: ComparisonView }): ReactNode {
  const { t } = useTranslation(["comparison", "prices"]);
  const openDirections = useOpenDirections();
  const breakdown = useCartBreakdown(items, storeIds, view);
  const stores = breakdown.data?.stores;
  const isPublic = !breakdown.data?.isFromOwnPrices;
  const isPair = storeIds.length > 1;
  const singleStore = isPair ? undefined : stores?.[0]?.store;

  const sections = stores && [
    ...stores.map((storeBreakdown) => ({
      key: storeBreakdown.store.id,
      title: isPair
        ? t("breakdown.buyAt", {
            storeName: formatStoreLabel(
              storeBreakdown.store,
              stores.map(({ store }) => store),
            ),
          })
        : t("breakdown.items"),
      items: listStoreEntries(items, storeBreakdown),
    })),
    {
      key: "missing",
      title: t(`breakdown.missing.${view}`),
      items: listMissingEntries(items, stores),
    },
  ];

  return (
    <ListScreen
      variant="compact"
      title={t(isPair ? "breakdown.pairTitle" : "breakdown.title")}
      remote={breakdown}
      listHeader={
        stores && (
          <BreakdownSummary
            stores={stores}
            view={view}
            range={breakdown.data?.range ?? null}
            isPublic={isPublic}
            itemCount={items.length}
            listItemCount={list.items.length}
          />
        )
      }
      sections={sections ?? []}
      getKey={({ item }) => getItemId(item.subject)}
      renderItem={(entry) => <BreakdownRow {...entry} isPublic={isPublic} />}
      listFooter={
        stores && <ExcludedItems listId={list.id} items={listItems} />
      }
      footer={
        singleStore && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="directions"
              label={t("prices:directions")}
              onPress={() => openDirections(singleStore)}
            />
            {isPublic && (
              <ShopButton
                listId={list.id}
                storeId={singleStore.id}
                label={t("shopHere")}
              />
            )}
          </ButtonRow>
        )
      }
    />
  );
}

/** Shows the list's prices at one store, or what to buy at each of two. */
export function BreakdownScreen(): ReactNode {
  const {
    id,
    storeIds = "",
    view,
  } = useLocalSearchParams<{
    id: string;
    storeIds?: string;
    view?: string;
  }>();
  return (
    <ComparisonGate listId={id}>
      {(comparedList) => (
        <Breakdown
          {...comparedList}
          storeIds={storeIds.split(",")}
          view={view === "estimate" ? "estimate" : "current"}
        />
      )}
    </ComparisonGate>
  );
}
