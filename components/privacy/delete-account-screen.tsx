import { normalizeText } from "@notinha/domain/text";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useOpenSubscriptionSettings } from "@/hooks/premium/use-billing";
import { usePremium } from "@/hooks/premium/use-premium";
import { useDeleteAccount } from "@/hooks/privacy/use-delete-account";
import { useErrorMessage } from "@/hooks/ui/use-error-message";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Screen } from "../ui/screen";
import { SettingsRow } from "../ui/settings-row";
import { TextField } from "../ui/text-field";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation("privacy");
  const [typedWord, setTypedWord] = useState("");
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const subscription = usePremium().entitlement?.subscription;
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const getErrorMessage = useErrorMessage();
  const word = t("deletion.confirmationWord");

  return (
    <Screen
      title={t("deletion.title")}
      footer={
        <Button
          label={t("deletion.confirm")}
          variant="danger"
          isDisabled={normalizeText(typedWord) !== normalizeText(word)}
          isLoading={isPending}
          onPress={() => deleteAccount()}
        />
      }
    >
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={getErrorMessage(error)}
        />
      )}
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
          subtitle={t("deletion.subscriptionDetail")}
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
          accent="blue"
          title={t("deletion.exportFirst")}
          onPress={() => router.push("/export-data")}
        />
      </RowGroup>
      <TextField
        label={t("deletion.confirmationLabel", { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
