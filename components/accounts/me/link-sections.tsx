import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useSignOut } from "@/hooks/accounts/use-sign-out";
import { useOpenWebPage } from "@/hooks/ui/use-open-web-page";
import { useServices } from "@/services/services-context";

import { RowGroup } from "../../ui/card";
import { PreferenceRow } from "../../ui/preference-row";
import { Section } from "../../ui/section";

export function ActivitySection(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  return (
    <RowGroup>
      <PreferenceRow
        icon="receipt-text"
        accent="green"
        title={t("me.receipts")}
        onPress={() => router.push("/receipts")}
      />
      <PreferenceRow
        icon="chart-bar"
        accent="blue"
        title={t("me.purchases")}
        onPress={() => router.push("/purchases")}
      />
      <PreferenceRow
        icon="bell-ring"
        accent="orange"
        title={t("me.alerts")}
        onPress={() => router.push("/alerts")}
      />
    </RowGroup>
  );
}

export function AboutSection(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const openWebPage = useOpenWebPage();
  return (
    <Section title={t("me.about")}>
      <RowGroup>
        <PreferenceRow
          icon="lifebuoy"
          accent="green"
          title={t("me.help")}
          onPress={() => openWebPage("help")}
        />
        <PreferenceRow
          icon="shield-lock"
          accent="blue"
          title={t("me.privacy")}
          onPress={() => openWebPage("privacy")}
        />
        <PreferenceRow
          icon="file-document"
          accent="gray"
          title={t("me.terms")}
          onPress={() => openWebPage("terms")}
        />
        <PreferenceRow
          icon="heart"
          accent="pink"
          title={t("credits.title")}
          onPress={() => router.push("/credits")}
        />
      </RowGroup>
    </Section>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const { passkeys } = useServices();
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Section title={t("me.account")}>
      <RowGroup>
        {passkeys && (
          <PreferenceRow
            icon="key-variant"
            accent="indigo"
            title={t("passkeys.title")}
            onPress={() => router.push("/passkeys")}
          />
        )}
        <PreferenceRow
          icon="tray-arrow-down"
          accent="teal"
          title={t("me.exportData")}
          onPress={() => router.push("/export-data")}
        />
        <PreferenceRow
          icon="logout"
          accent="gray"
          title={t("signOut.action")}
          hasChevron={false}
          trailing={isSigningOut && <ActivityIndicator />}
          onPress={confirmSignOut}
        />
        <PreferenceRow
          icon="trash-can"
          accent="red"
          title={t("me.deleteAccount")}
          isDestructive
          onPress={() => router.push("/delete-account")}
        />
      </RowGroup>
    </Section>
  );
}
