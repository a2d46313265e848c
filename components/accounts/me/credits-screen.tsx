import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/hooks/ui/use-error-message";

import { RowGroup } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { IconTile } from "../../ui/icon-tile";
import { Row } from "../../ui/row";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

const CREDITS = [
  {
    key: "cities",
    name: "GeoNames",
    url: "https://www.geonames.org",
    icon: "city-variant",
    accent: "blue",
  },
  {
    key: "mapTiles",
    name: "© Mapbox",
    url: "https://www.mapbox.com/about/maps",
    icon: "map",
    accent: "indigo",
  },
  {
    key: "mapData",
    name: "© OpenStreetMap",
    url: "https://www.openstreetmap.org/copyright",
    icon: "road-variant",
    accent: "green",
  },
  {
    key: "addresses",
    name: "IBGE (CNEFE), CEP Aberto",
    url: "https://www.cepaberto.com",
    icon: "mailbox",
    accent: "blue",
  },
  {
    key: "products",
    name: "Open Food Facts",
    url: "https://world.openfoodfacts.org",
    icon: "barcode",
    accent: "teal",
  },
  {
    key: "pictures",
    name: "Fluent Emoji",
    url: "https://github.com/microsoft/fluentui-emoji",
    icon: "food-apple",
    accent: "orange",
  },
  {
    key: "icons",
    name: "Material Design Icons",
    url: "https://pictogrammers.com/library/mdi",
    icon: "shape",
    accent: "pink",
  },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const showError = useErrorToast();
  return (
    <Screen title={t("credits.title")}>
      <Text color="secondaryText">{t("credits.message")}</Text>
      <RowGroup>
        {CREDITS.map(({ key, name, url, icon, accent }) => (
          <Row
            key={key}
            role="link"
            leading={<IconTile icon={icon} accent={accent} />}
            title={name}
            subtitle={t(`credits.${key}`)}
            trailing={<Icon name="open-in-new" size="sm" color="outline" />}
            onPress={() => openBrowserAsync(url).catch(showError)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
