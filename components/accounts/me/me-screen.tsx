import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AboutSection, AccountSection, ActivitySection } from "./link-sections";
import { ProfileCard } from "./profile-card";
import {
  AppSection,
  NearbySection,
  NotificationSection,
  SharingSection,
} from "./setting-sections";
import { SummaryCard } from "./summary-card";
import { NotificationButton } from "../../notifications/notification-button";
import { PlanStatusCard } from "../../premium/plan-status-card";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

export function MeScreen(): ReactNode {
  const { t } = useTranslation(["accounts", "common"]);
  return (
    <Screen
      variant="tab"
      title={t("common:tabs.me")}
      actions={<NotificationButton />}
    >
      <ProfileCard />
      <SummaryCard />
      <PlanStatusCard />
      <ActivitySection />
      <NearbySection />
      <SharingSection />
      <NotificationSection />
      <AppSection />
      <AboutSection />
      <AccountSection />
      <Text variant="caption" color="secondaryText" align="center">
        {t("me.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </Screen>
  );
}
