import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListAlertSwitch } from "@/components/alerts/list-alert-switch";
import { CommonSearches } from "@/components/prices/search/common-searches";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { SwipeToRemove } from "@/components/ui/swipe-to-remove";
import { Touchable } from "@/components/ui/touchable";
import { useIsOnline } from "@/hooks/core/use-is-online";
import { useChecklist } from "@/hooks/lists/use-checklist";
import { useUnsentItemIds } from "@/hooks/lists/use-edit-status";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useItemEntry } from "@/hooks/lists/use-item-entry";
import { useLowestPrices } from "@/hooks/lists/use-lowest-prices";
import { usePriceCaption } from "@/hooks/lists/use-price-caption";
import { useProductSync } from "@/hooks/lists/use-product-sync";
import { useAndroidBackAction } from "@/hooks/ui/use-android-back-action";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { SIZES } from "@/libs/theme/tokens";

import { DueItemChips } from "./due-item-chips";
import { EditStatusBanners } from "./edit-status-banners";
import { InviteScreen } from "./invite-screen";
import { ItemComposer } from "./item-composer";
import { ItemRow } from "./item-row";
import { ListFooter } from "./list-footer";
import { ListLoader } from "./list-loader";
import { ListMenu } from "./list-menu";
import { MemberAvatars } from "./member-avatars";
import { PriceErrorBanner } from "./price-error-banner";

const MAX_HEADER_AVATAR_COUNT = 2;

function ListActions({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <>
      {list.members.length > 1 ? (
        <Touchable
          aria-label={t("memberCount", { count: list.members.length })}
          accessibilityHint={t("members.title")}
          style={styles.members}
          onPress={() => router.push(`/list-members?listId=${list.id}`)}
        >
          <MemberAvatars
            members={list.members.slice(0, MAX_HEADER_AVATAR_COUNT)}
            backdrop="background"
          />
        </Touchable>
      ) : (
        <IconButton
          icon="account-plus-outline"
          label={t("invite.action")}
          onPress={() => router.push(`/list-invite?listId=${list.id}`)}
        />
      )}
      <ListMenu list={list} variant="glass" onListRemoved={goBack} />
    </>
  );
}

function ListDetail({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const isOnline = useIsOnline();
  const entry = useItemEntry();
  const { sections, toggleItem, editItem } = useChecklist(list);
  const prices = useLowestPrices(list);
  const getPriceCaption = usePriceCaption(prices);
  const unsentItemIds = useUnsentItemIds(list.id);
  const { removeItems } = useItemActions();
  const listId = list.id;
  const isSuggesting = entry.text.trim() !== "";
  const hasItems = list.items.length > 0;
  useAndroidBackAction(entry.isActive, entry.finishEntry);
  useProductSync(list);

  function renderItem(item: ListItem): ReactNode {
    return (
      <SwipeToRemove onRemove={() => removeItems(list.id, [item])}>
        <ItemRow
          item={item}
          priceCaption={getPriceCaption(item)}
          isUnsent={unsentItemIds.has(item.id)}
          onToggle={toggleItem}
          onEdit={editItem}
        />
      </SwipeToRemove>
    );
  }

  return (
    <ListScreen
      variant="compact"
      title={list.name}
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
          {!isSuggesting && isOnline && prices.hasFailed && (
            <PriceErrorBanner onRetry={prices.refetch} />
          )}
          {!isSuggesting && <DueItemChips listId={listId} />}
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
      footer={
        hasItems &&
        !entry.isActive && <ListFooter list={list} prices={prices} />
      }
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

const styles = StyleSheet.create({
  members: { minHeight: SIZES.touchTarget, justifyContent: "center" },
});
