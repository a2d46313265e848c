import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocation } from "@/hooks/location/use-location";
import { useUser } from "@/hooks/accounts/use-user";
import { useServices } from "@/services/services-context";

import { Banner } from "../ui/banner";

/** Renders nothing unless the user has refused the location permission. */
export function LocationDeniedBanner(): ReactNode {
  const { t } = useTranslation("accounts");
  const { openSettings } = useServices();
  const { homeCity } = useUser();
  const { isDenied, dismissDenial } = useLocation();
  if (!isDenied) return null;
  return (
    <Banner
      icon="map-marker-off-outline"
      title={t("location.deniedTitle")}
      message={
        homeCity
          ? t("location.deniedWithCity", { city: homeCity.name })
          : t("location.deniedWithoutCity")
      }
      action={{ label: t("location.settings"), onPress: openSettings }}
      onDismiss={homeCity ? dismissDenial : undefined}
    />
  );
}
