import { normalizeText } from "@notinha/domain/text";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useOpenSubscriptionSettings } from "@/hooks/premium/use-billing";
import { usePremium } from "@/hooks/premium/use-premium";
import { useDeleteAccount } from "@/hooks/privacy/use-delete-account";

import { ErrorBanner } from "../ui/error-banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Screen } from "../ui/screen";
import { SettingsRow } from "../ui/settings-row";
import { TextField } from "../ui/text-field";

const DEVICE_BILLING_PLATFORM =
  Platform.OS === "ios" ? "appStore" : "googlePlay";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation("privacy");
  const router = useRouter();
  const [typedWord, setTypedWord] = useState("");
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const subscription = usePremium().entitlement?.subscription;
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const confirmationWord = t("deletion.confirmationWord");

  return (
    <Screen
      title={t("deletion.title")}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t("deletion.confirm")}
            variant="danger"
            isDisabled={
              normalizeText(typedWord) !== normalizeText(confirmationWord)
            }
            isLoading={isPending}
            onPress={() => deleteAccount()}
          />
        </>
      }
    >
      <RowGroup>
        <SettingsRow
          icon="trash-can"
          accent="red"
          title={t("deletion.deleted")}
          subtitle={t("deletion.deletedDetail")}
        />
        <SettingsRow
          icon="tag"
          accent="green"
          title={t("deletion.kept")}
          subtitle={t("deletion.keptDetail")}
        />
        <SettingsRow
          icon="credit-card"
          accent="amber"
          title={t("deletion.subscription")}
          subtitle={t(
            `deletion.subscriptionDetail.${subscription?.platform ?? DEVICE_BILLING_PLATFORM}`,
          )}
        />
      </RowGroup>
      <RowGroup>
        {subscription && (
          <SettingsRow
            icon="crown"
            accent="amber"
            title={t("deletion.manageSubscription")}
            onPress={() => openSubscriptionSettings(subscription.platform)}
          />
        )}
        <SettingsRow
          icon="tray-arrow-down"
          accent="teal"
          title={t("deletion.exportFirst")}
          onPress={() => router.push("/export-data")}
        />
      </RowGroup>
      <TextField
        label={t("deletion.confirmationLabel", { word: confirmationWord })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
