import { getCity } from "@notinha/domain/cities/cities";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Hero } from "@/components/prices/hero";
import { StoreAvatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useOpenDirections } from "@/hooks/prices/use-open-directions";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { joinDetails } from "@/libs/format/join-details";

export function StoreHero({ store }: { store: StoreSummary }): ReactNode {
  const { t } = useTranslation("prices");
  const openTab = useOpenTab();
  const openDirections = useOpenDirections();
  const { formatStoreDistance } = usePriceLabels();
  const isNarrow = useIsLayoutNarrow();
  const isApproximate = store.locationPrecision !== "exact";
  const locationDetail =
    store.locationPrecision === "city"
      ? (getCity(store.cityId)?.name ?? null)
      : formatStoreDistance(store);
  const mapParams = { storeId: store.id, lat: store.lat, lng: store.lng };
  return (
    <>
      <Hero
        renderIcon={(size) => <StoreAvatar name={store.name} size={size} />}
        title={store.name}
        subtitle={joinDetails(store.address, locationDetail)}
      />
      {isApproximate && (
        <Badge
          tone="neutral"
          icon="map-marker-question-outline"
          label={t("store.approximateLocation")}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon={isNarrow ? undefined : "map-outline"}
          label={t("seeOnMap")}
          onPress={() => openTab({ pathname: "/", params: mapParams })}
        />
        <Button
          size="compact"
          icon={isNarrow ? undefined : "directions"}
          label={t("directions")}
          onPress={() => openDirections(store)}
        />
      </ButtonRow>
    </>
  );
}
