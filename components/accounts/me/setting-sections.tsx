import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocation } from "@/hooks/location/use-location";
import { usePreferences } from "@/hooks/preferences/use-preferences";
import { useUpdateSettings } from "@/hooks/accounts/use-profile";
import { useUser } from "@/hooks/accounts/use-user";

import { LocationDeniedBanner } from "../../location/location-denied-banner";
import { PushPermissionBanner } from "../../notifications/push-permission-banner";
import { RowGroup } from "../../ui/card";
import { PreferenceRow, PreferenceSwitchRow } from "../../ui/preference-row";
import { Section } from "../../ui/section";

const NOTIFICATION_TOGGLES = [
  { type: "receiptReady", icon: "receipt-text-check", accent: "green" },
  { type: "priceDrop", icon: "trending-down", accent: "orange" },
  { type: "listInvite", icon: "account-multiple-plus", accent: "purple" },
] as const;

export function NearbySection(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const { homeCity, radiusKm, locationConsent } = useUser();
  const { isLocating, locateUser, stopUsingLocation } = useLocation();
  return (
    <Section title={t("me.nearby")} footnote={t("me.locationNote")}>
      <LocationDeniedBanner />
      <RowGroup>
        <PreferenceRow
          icon="home-city"
          accent="teal"
          title={t("city.title")}
          value={homeCity?.name}
          onPress={() => router.push("/city")}
        />
        <PreferenceRow
          icon="map-marker-radius"
          accent="indigo"
          title={t("radius.title")}
          value={t("radius.value", { radiusKm })}
          onPress={() => router.push("/radius")}
        />
        <PreferenceSwitchRow
          icon="navigation-variant"
          accent="blue"
          title={t("location.use")}
          value={locationConsent || isLocating}
          isDisabled={isLocating}
          onValueChange={(isOn) => (isOn ? locateUser() : stopUsingLocation())}
        />
      </RowGroup>
    </Section>
  );
}

export function SharingSection(): ReactNode {
  const { t } = useTranslation("accounts");
  const user = useUser();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t("me.sharing")} footnote={t("me.sharingNote")}>
      <RowGroup>
        <PreferenceSwitchRow
          icon="tag"
          accent="green"
          title={t("me.defaultShare")}
          value={user.defaultShare}
          onValueChange={(defaultShare) => updateSettings({ defaultShare })}
        />
      </RowGroup>
    </Section>
  );
}

export function NotificationSection(): ReactNode {
  const { t } = useTranslation("accounts");
  const { notificationToggles } = useUser();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t("me.notifyMe")}>
      <PushPermissionBanner />
      <RowGroup>
        {NOTIFICATION_TOGGLES.map(({ type, icon, accent }) => (
          <PreferenceSwitchRow
            key={type}
            icon={icon}
            accent={accent}
            title={t(`me.notificationToggles.${type}`)}
            value={notificationToggles[type]}
            onValueChange={(isOn) =>
              updateSettings({
                notificationToggles: { ...notificationToggles, [type]: isOn },
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function AppSection(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const { language, appearance } = usePreferences().preferences;
  return (
    <Section title={t("me.app")}>
      <RowGroup>
        <PreferenceRow
          icon="translate"
          accent="blue"
          title={t("language.title")}
          value={t(`language.${language}`)}
          onPress={() => router.push("/language")}
        />
        <PreferenceRow
          icon="theme-light-dark"
          accent="purple"
          title={t("appearance.title")}
          value={t(`appearance.${appearance}`)}
          onPress={() => router.push("/appearance")}
        />
      </RowGroup>
    </Section>
  );
}
