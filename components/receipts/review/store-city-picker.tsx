import {
  listStateCities,
  MAX_CITY_QUERY_LENGTH,
  searchCities,
} from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import type { State } from "@notinha/domain/geography/states";
import type { PrintedStore } from "@notinha/domain/stores/store";
import { createNeutralName } from "@notinha/domain/stores/store-texts";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import {
  type StoreSelector,
  useGeocodeStore,
} from "@/hooks/receipts/use-store-selection";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ListScreen } from "../../ui/list-screen";
import { Row } from "../../ui/row";
import { SearchField } from "../../ui/search-field";
import { Text } from "../../ui/text";

type StoreCityPickerProps = {
  state: State;
  printedStore: PrintedStore | null;
  selector: StoreSelector;
  onSearchStores: () => void;
};

/** Completes a store that its receipt identifies except for the city, with one tap on a city of its `state`. */
export function StoreCityPicker({
  state,
  printedStore,
  selector,
  onSearchStores,
}: StoreCityPickerProps): ReactNode {
  const { t } = useTranslation(["receipts", "accounts"]);
  const goBack = useGoBack();
  const geocodeMutation = useGeocodeStore();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const cities = useMemo(
    () => (query ? searchCities(query) : listStateCities(state.id)),
    [query, state.id],
  );
  const isSaving = geocodeMutation.isPending || selector.isSaving;

  function chooseCity(city: City): void {
    if (isSaving) return;
    const address = printedStore?.address ?? "";
    const name = printedStore?.name ?? createNeutralName(address, city);
    geocodeMutation.mutate(
      { name, address, cityId: city.id },
      {
        onSuccess: (store) =>
          selector.saveSelection({ store, pin: null }, goBack),
      },
    );
  }

  return (
    <ListScreen
      variant="sheet"
      title={t("store.cityTitle")}
      toolbar={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("accounts:city.search")}
          autoCapitalize="words"
          maxLength={MAX_CITY_QUERY_LENGTH}
        />
      }
      sections={[
        { key: "cities", title: query ? undefined : state.name, items: cities },
      ]}
      getKey={({ id }) => id}
      renderItem={(city) => (
        <Row
          isCompact
          accessibilityLabel={`${city.name}, ${city.stateCode}`}
          title={city.name}
          trailing={
            isSaving && geocodeMutation.variables?.cityId === city.id ? (
              <ActivityIndicator />
            ) : (
              <Text color="secondaryText">{city.stateCode}</Text>
            )
          }
          onPress={() => chooseCity(city)}
        />
      )}
      empty={
        <EmptyState
          illustration="map"
          icon="help"
          title={t("accounts:city.noResults")}
          message={t("accounts:city.noResultsHint")}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t("store.searchStores")}
          onPress={onSearchStores}
        />
      }
    />
  );
}
