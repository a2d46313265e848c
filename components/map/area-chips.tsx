import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui/chip";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useUser } from "@/hooks/session/use-user";

export function AreaChips(): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { radius } = usePriceLabels();
  const { homeCity, lastLocation } = useUser();
  const city = lastLocation || !homeCity ? t("nearMe") : homeCity.name;
  return (
    <ChipRow>
      <Chip
        variant="glass"
        icon="map-marker-radius"
        label={radius}
        accessibilityLabel={t("radiusLabel", { radius })}
        onPress={() => router.push("/radius")}
      />
      <Chip
        variant="glass"
        icon={lastLocation ? "near-me" : "home-city"}
        label={city}
        accessibilityLabel={t("cityLabel", { city })}
        onPress={() => router.push("/city")}
      />
    </ChipRow>
  );
}
