import { listStateCities } from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import type { State } from "@notinha/domain/geography/states";
import type { PrintedStore } from "@notinha/domain/stores/store";
import { createNeutralName } from "@notinha/domain/stores/store-texts";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import {
  type StoreSelector,
  useGeocodeStore,
} from "@/hooks/receipts/use-store-selection";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { CityList } from "../../location/city-list";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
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
  const { t } = useTranslation("receipts");
  const goBack = useGoBack();
  const geocodeMutation = useGeocodeStore();
  const cities = useMemo(() => listStateCities(state.id), [state.id]);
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
    <CityList
      variant="sheet"
      title={t("store.cityTitle")}
      suggestions={{ title: state.name, items: cities }}
      renderCity={(city) => (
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
