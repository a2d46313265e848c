import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { priceTripItems } from "@notinha/domain/lists/shopping-trip";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { useUser } from "@/hooks/accounts/use-user";
import { useToday } from "@/hooks/core/use-today";
import { useChecklist } from "@/hooks/lists/use-checklist";
import { useUnsentItemIds } from "@/hooks/lists/use-edit-status";
import { useStoreCart } from "@/hooks/lists/use-store-cart";

import { EditStatusBanners } from "../edit-status-banners";
import { ListLoader } from "../list-loader";
import { PriceErrorBanner } from "../price-error-banner";
import { ShoppingFooter } from "./shopping-footer";
import { ShoppingRow } from "./shopping-row";
import { StoreChooser } from "./store-chooser";
import { TripSummary } from "./trip-summary";

/** The `storeId` of a trip to a store that the app does not know. */
const NO_STORE_ID = "-";

function KeepAwake(): ReactNode {
  // Releasing the lock fails when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

type ShoppingTripProps = {
  list: ShoppingList;
  storeId: string | null;
  onChangeStore: () => void;
};

function ShoppingTrip({
  list,
  storeId,
  onChangeStore,
}: ShoppingTripProps): ReactNode {
  const { t } = useTranslation(["lists", "common", "prices"]);
  const router = useRouter();
  const user = useUser();
  const isFocused = useIsFocused();
  const { sections, toggleItem, editItem } = useChecklist(list);
  const unsentItemIds = useUnsentItemIds(list.id);
  const cart = useStoreCart(list, storeId);
  const linesByItemId = priceTripItems(
    list.items,
    cart.data?.lines ?? [],
    useToday(),
  );

  function renderItem(item: ListItem): ReactNode {
    const checker = list.members.find(
      ({ userId }) => userId === item.checkedBy && userId !== user.id,
    );
    return (
      <ShoppingRow
        item={item}
        line={linesByItemId.get(item.id)}
        checkerName={checker?.displayName}
        isUnsent={unsentItemIds.has(item.id)}
        onToggle={toggleItem}
        onEdit={editItem}
      />
    );
  }

  return (
    <ListScreen
      variant="compact"
      title={cart.data ? formatStoreLabel(cart.data.store) : list.name}
      actions={
        <>
          <IconButton
            icon="scale-balance"
            label={t("prices:shelf.title")}
            onPress={() => router.push("/shelf-price")}
          />
          <IconButton
            icon="store-outline"
            label={t("shopping.changeStore")}
            onPress={onChangeStore}
          />
        </>
      }
      toolbar={
        list.items.length > 0 && (
          <TripSummary
            isLoading={cart.isLoading}
            items={list.items}
            linesByItemId={linesByItemId}
          />
        )
      }
      listHeader={
        <>
          {isFocused && <KeepAwake />}
          <EditStatusBanners listId={list.id} />
          {cart.error && !cart.data && (
            <PriceErrorBanner onRetry={cart.refetch} />
          )}
          {cart.data?.lines.length === 0 && (
            <Banner
              tone="neutral"
              icon="tag-off-outline"
              title={t("shopping.noPricesTitle")}
              message={t("shopping.noPricesMessage")}
            />
          )}
        </>
      }
      sections={sections}
      getKey={({ id }) => id}
      renderItem={renderItem}
      empty={
        <EmptyState
          illustration="list"
          title={t("itemCount", { count: 0 })}
          message={t("shopping.emptyMessage")}
        />
      }
      footer={<ShoppingFooter list={list} lines={cart.data?.lines ?? []} />}
    />
  );
}

/** Asks for the store unless the route names one. */
export function ShoppingScreen(): ReactNode {
  const router = useRouter();
  const { id, storeId } = useLocalSearchParams<{
    id: string;
    storeId?: string;
  }>();
  if (!storeId)
    return (
      <StoreChooser
        onChoose={(chosenId) =>
          router.setParams({ storeId: chosenId ?? NO_STORE_ID })
        }
      />
    );
  return (
    <ListLoader listId={id}>
      {(list) => (
        <ShoppingTrip
          list={list}
          storeId={storeId === NO_STORE_ID ? null : storeId}
          onChangeStore={() => router.setParams({ storeId: undefined })}
        />
      )}
    </ListLoader>
  );
}
