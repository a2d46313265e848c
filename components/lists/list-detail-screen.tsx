import { groupItems } from "@notinha/domain/lists/item-groups";
import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ListAlertSwitch } from "@/components/alerts/list-alert-switch";
import { CommonSearches } from "@/components/prices/search/common-searches";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { useUnsentItemIds } from "@/hooks/lists/use-edit-status";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useItemEntry } from "@/hooks/lists/use-item-entry";
import { useLowestPrices } from "@/hooks/lists/use-lowest-prices";
import { usePriceDropCheck } from "@/hooks/lists/use-price-drop-check";
import { useAndroidBackAction } from "@/hooks/ui/use-android-back-action";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSelectionHaptic } from "@/libs/haptics";

import { CompareButton } from "./compare-button";
import { EditStatusBanners } from "./edit-status-banners";
import { InviteScreen } from "./invite-screen";
import { ItemComposer } from "./item-composer";
import { ItemRow } from "./item-row";
import { ListHero } from "./list-hero";
import { ListLoader } from "./list-loader";
import { ListMenu } from "./list-menu";

function ListActions({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <>
      <IconButton
        icon="account-plus-outline"
        label={t("invite.action")}
        onPress={() => router.push(`/list-invite?listId=${list.id}`)}
      />
      <ListMenu list={list} variant="glass" onListRemoved={goBack} />
    </>
  );
}

function ListDetail({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const router = useRouter();
  const entry = useItemEntry();
  const { setItemsChecked } = useItemActions();
  const prices = useLowestPrices(list);
  const isPriceDrop = usePriceDropCheck();
  const unsentItemIds = useUnsentItemIds(list.id);
  const listId = list.id;
  const isSuggesting = entry.text.trim() !== "";
  const hasItems = list.items.length > 0;
  useAndroidBackAction(entry.isActive, entry.finishEntry);

  const toggleItem = useCallback(
    (item: ListItem) => {
      playSelectionHaptic();
      setItemsChecked(listId, [item], !item.checked);
    },
    [listId, setItemsChecked],
  );
  const editItem = useCallback(
    ({ id: itemId }: ListItem) =>
      router.push({ pathname: "/list-item", params: { listId, itemId } }),
    [listId, router],
  );

  function renderItem(item: ListItem): ReactNode {
    const offer = prices.getLowestOffer(item.id);
    return (
      <ItemRow
        item={item}
        lowestPriceCents={offer && offer.unitPriceCents}
        hasPriceDropped={offer ? isPriceDrop(offer) : false}
        isUnsent={unsentItemIds.has(item.id)}
        onToggle={toggleItem}
        onEdit={editItem}
      />
    );
  }

  const sections = groupItems(list.items).map(({ key, items }) => ({
    key,
    title:
      key === "checked" ? t("detail.inCart") : t(`common:categories.${key}`),
    items,
  }));

  return (
    <ListScreen
      variant={entry.isActive ? "compact" : "stack"}
      title={list.name}
      hero={<ListHero list={list} />}
      actions={
        entry.isActive ? (
          <Button
            variant="text"
            label={t("common:done")}
            onPress={entry.finishEntry}
          />
        ) : (
          <ListActions list={list} />
        )
      }
      onRefresh={prices.refetch}
      listHeader={
        <>
          <ItemComposer listId={listId} entry={entry} />
          {!isSuggesting && <EditStatusBanners listId={listId} />}
          {!isSuggesting && (entry.isActive || !hasItems) && (
            <CommonSearches onSelect={entry.setText} />
          )}
        </>
      }
      sections={isSuggesting ? [] : sections}
      getKey={({ id }) => id}
      renderItem={renderItem}
      empty={
        !entry.isActive && (
          <EmptyState
            illustration="list"
            title={t("detail.emptyTitle")}
            message={t("detail.emptyMessage")}
          />
        )
      }
      listFooter={
        hasItems &&
        !isSuggesting && (
          <RowGroup>
            <ListAlertSwitch listId={listId} />
          </RowGroup>
        )
      }
      footer={hasItems && !entry.isActive && <CompareButton listId={listId} />}
    />
  );
}

/** With `invite`, the list opens once the user has accepted it. */
export function ListDetailScreen(): ReactNode {
  const { id, invite } = useLocalSearchParams<{
    id: string;
    invite?: string;
  }>();
  if (invite) return <InviteScreen key={invite} listId={id} code={invite} />;
  return (
    <ListLoader listId={id}>{(list) => <ListDetail list={list} />}</ListLoader>
  );
}
