import {
  MAX_CITY_QUERY_LENGTH,
  searchCities,
} from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useLocation } from "@/hooks/location/use-location";
import { useUser } from "@/hooks/accounts/use-user";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSelectionHaptic } from "@/libs/haptics";

import { LocationDeniedBanner } from "./location-denied-banner";
import { SignOutButton } from "../accounts/sign-out-button";
import { RowGroup } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { ListScreen } from "../ui/list-screen";
import { Row } from "../ui/row";
import { SearchField } from "../ui/search-field";
import { Text } from "../ui/text";

type CityPickerProps = {
  variant: "tab" | "sheet";
  title: string;
  message?: string;
  footer?: ReactNode;
  onChosen?: () => void;
};

function CityPicker({
  variant,
  title,
  message,
  footer,
  onChosen,
}: CityPickerProps): ReactNode {
  const { t } = useTranslation("accounts");
  const { homeCity } = useUser();
  const { isLocating, locateUser, selectCity } = useLocation();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const cities = useMemo(() => searchCities(query), [query]);
  const isSearching = query !== "";

  function chooseCity(city: City): void {
    playSelectionHaptic();
    selectCity(city);
    onChosen?.();
  }

  async function chooseLocation(): Promise<void> {
    if (!isLocating && (await locateUser())) onChosen?.();
  }

  return (
    <ListScreen
      variant={variant}
      title={title}
      footer={!isSearching && footer}
      toolbar={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("city.search")}
          autoCapitalize="words"
          maxLength={MAX_CITY_QUERY_LENGTH}
        />
      }
      listHeader={
        !isSearching && (
          <>
            {message !== undefined && (
              <Text color="secondaryText">{message}</Text>
            )}
            <LocationDeniedBanner />
            <RowGroup>
              <Row
                title={t("location.use")}
                titleColor="primary"
                subtitle={t("location.optional")}
                leading={<IconTile icon="crosshairs-gps" accent="green" />}
                trailing={isLocating && <ActivityIndicator />}
                onPress={chooseLocation}
              />
            </RowGroup>
          </>
        )
      }
      sections={[
        {
          key: "cities",
          title: isSearching ? undefined : t("city.capitals"),
          items: cities,
        },
      ]}
      getKey={(city) => city.id}
      renderItem={(city) => (
        <Row
          isCompact
          accessibilityLabel={`${city.name}, ${city.stateCode}`}
          title={city.name}
          leading={
            <Icon
              name={
                city.id === homeCity?.id ? "check-circle" : "map-marker-outline"
              }
              color={city.id === homeCity?.id ? "primary" : "outline"}
            />
          }
          trailing={<Text color="secondaryText">{city.stateCode}</Text>}
          onPress={() => chooseCity(city)}
        />
      )}
      empty={
        <EmptyState
          illustration="map"
          icon="help"
          title={t("city.noResults")}
          message={t("city.noResultsHint")}
        />
      }
    />
  );
}

export function FirstCityScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  return (
    <CityPicker
      variant="tab"
      title={t("city.firstTitle")}
      message={t("city.firstMessage")}
      footer={<SignOutButton />}
    />
  );
}

export function CitySheet(): ReactNode {
  const { t } = useTranslation("accounts");
  const goBack = useGoBack();
  return (
    <CityPicker variant="sheet" title={t("city.title")} onChosen={goBack} />
  );
}
