import { MAX_STORE_QUERY_LENGTH } from "@notinha/domain/stores/operations";
import { findIssuerState } from "@notinha/domain/stores/printed-store";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useFormatStoreAddress } from "@/hooks/receipts/use-format-store-address";
import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import {
  type StoreSelector,
  useStoreSearch,
  useStoreSelector,
} from "@/hooks/receipts/use-store-selection";
import { useArea } from "@/hooks/accounts/use-user";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { StoreCityPicker } from "./store-city-picker";
import { StoreForm } from "./store-form";
import { StoreAvatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { Icon } from "../../ui/icon";
import { ListScreen } from "../../ui/list-screen";
import { Row } from "../../ui/row";
import { SearchField } from "../../ui/search-field";
import { SkeletonRows } from "../../ui/skeleton";

/** The form is chosen by route parameters, so that a dismissed sheet can reopen on it. */
type StoreSheetParams = { form?: "edit" | "new"; storeName?: string };

function StorePicker({ selector }: { selector: StoreSelector }): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const goBack = useGoBack();
  const userArea = useArea();
  const formatStoreAddress = useFormatStoreAddress();
  const [query, setQuery] = useState("");
  const [tappedStoreId, setTappedStoreId] = useState<string | null>(null);
  const current = selector.selection?.store;
  // A receipt from a trip is searched around its own store, not around the user.
  const area =
    current && current.cityId !== userArea.cityId
      ? {
          ...userArea,
          lat: current.lat,
          lng: current.lng,
          cityId: current.cityId,
        }
      : userArea;
  const search = useStoreSearch(query, area);

  function openForm(params: StoreSheetParams): void {
    router.setParams(params);
  }

  function chooseStore(store: StoreSummary): void {
    if (selector.isSaving) return;
    setTappedStoreId(store.id);
    if (store.id === current?.id) goBack();
    else selector.saveSelection({ store, pin: null }, goBack);
  }

  function renderStore(store: StoreSummary): ReactNode {
    const isCurrent = store.id === current?.id;
    const isSaving = selector.isSaving && store.id === tappedStoreId;
    return (
      <Row
        role="radio"
        aria-checked={isCurrent}
        title={store.name}
        subtitle={formatStoreAddress(store)}
        leading={<StoreAvatar name={store.name} />}
        trailing={
          isSaving ? (
            <ActivityIndicator />
          ) : (
            isCurrent && <Icon name="check" color="primary" />
          )
        }
        onPress={() => chooseStore(store)}
      />
    );
  }

  return (
    <ListScreen
      variant="sheet"
      title={t("store.pickerTitle")}
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_STORE_QUERY_LENGTH}
          placeholder={t("store.searchPlaceholder")}
        />
      }
      remote={search}
      skeleton={<SkeletonRows leadingShape="circle" />}
      sections={[
        {
          key: "stores",
          title: t(query ? "store.results" : "store.nearby"),
          items: search.data?.stores ?? [],
        },
      ]}
      getKey={({ id }) => id}
      renderItem={renderStore}
      listHeader={
        current && (
          <RowGroup>
            <Row
              hasChevron
              title={current.name}
              subtitle={t("store.edit")}
              leading={<StoreAvatar name={current.name} />}
              onPress={() => openForm({ form: "edit" })}
            />
          </RowGroup>
        )
      }
      empty={
        <EmptyState
          illustration="map"
          title={t("store.emptyTitle")}
          message={t("store.emptyMessage")}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t("store.add")}
          onPress={() => openForm({ form: "new", storeName: query.trim() })}
        />
      }
    />
  );
}

/** Changes the store of a ready or published receipt, to a known store or a new one. */
export function StoreSheet({ content }: { content: ReadReceipt }): ReactNode {
  const selector = useStoreSelector(content);
  const userArea = useArea();
  const { form, storeName = "" } = useLocalSearchParams<StoreSheetParams>();
  const [isSearchingStores, setIsSearchingStores] = useState(false);
  // The sheet keeps its content while it closes on a chosen city.
  const [state] = useState(
    selector.selection ? null : findIssuerState(content.detail),
  );
  const { printedStore, taxId } = content.detail;
  if (!form)
    return state && !isSearchingStores ? (
      <StoreCityPicker
        state={state}
        printedStore={printedStore}
        selector={selector}
        onSearchStores={() => setIsSearchingStores(true)}
      />
    ) : (
      <StorePicker selector={selector} />
    );

  const currentStore = selector.selection?.store;
  const printedTexts = currentStore ? null : printedStore;
  const newStore = {
    name: storeName || (printedTexts?.name ?? ""),
    address: printedTexts?.address ?? "",
    cityId: currentStore?.cityId ?? (taxId ? null : userArea.cityId),
  };
  return (
    <StoreForm
      editedSelection={form === "edit" ? selector.selection : null}
      newStore={newStore}
      isNameRequired={taxId === null}
      selector={selector}
    />
  );
}
