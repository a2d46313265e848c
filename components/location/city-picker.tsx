import { searchCities } from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useLocation } from "@/hooks/location/use-location";
import { useUser } from "@/hooks/accounts/use-user";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSelectionHaptic } from "@/libs/haptics";

import { CityList } from "./city-list";
import { LocationDeniedBanner } from "./location-denied-banner";
import { SignOutButton } from "../accounts/sign-out-button";
import { RowGroup } from "../ui/card";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Row } from "../ui/row";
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

  function chooseCity(city: City): void {
    playSelectionHaptic();
    selectCity(city);
    onChosen?.();
  }

  async function chooseLocation(): Promise<void> {
    if (!isLocating && (await locateUser())) onChosen?.();
  }

  return (
    <CityList
      variant={variant}
      title={title}
      footer={footer}
      header={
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
      }
      suggestions={{ title: t("city.capitals"), items: searchCities("") }}
      renderCity={(city) => (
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
