import { normalizeText } from "@notinha/domain/text";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useUser } from "@/hooks/accounts/use-user";
import { useLists } from "@/hooks/lists/use-lists";
import { useOpenSubscriptionSettings } from "@/hooks/premium/use-billing";
import { usePremium } from "@/hooks/premium/use-premium";
import { useDeleteAccount } from "@/hooks/privacy/use-delete-account";

import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ErrorBanner } from "../ui/error-banner";
import { PreferenceRow } from "../ui/preference-row";
import { Screen } from "../ui/screen";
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
  const { id: userId } = useUser();
  const ownSharedLists = (useLists().data ?? []).filter(
    ({ ownerId, members }) => ownerId === userId && members.length > 1,
  );
  const confirmationWord = t("deletion.confirmationWord");

  return (
    <Screen
      title={t("deletion.title")}
      footer={
        <>
          <ErrorBanner error={error} />
          <TextField
            label={t("deletion.confirmationLabel", { word: confirmationWord })}
            value={typedWord}
            onChangeText={setTypedWord}
            autoCapitalize="characters"
            autoCorrect={false}
          />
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
        <PreferenceRow
          icon="trash-can"
          accent="red"
          title={t("deletion.deleted")}
          subtitle={t("deletion.deletedDetail")}
        />
        {ownSharedLists.map(({ id, name, members }) => (
          <PreferenceRow
            key={id}
            icon="account-multiple-remove"
            accent="red"
            title={t("deletion.sharedList", { name })}
            subtitle={t("deletion.sharedListDetail", {
              names: members
                .filter((member) => member.userId !== userId)
                .map(
                  ({ displayName }) =>
                    displayName || t("deletion.unnamedMember"),
                )
                .join(", "),
            })}
          />
        ))}
        <PreferenceRow
          icon="tag"
          accent="green"
          title={t("deletion.kept")}
          subtitle={t("deletion.keptDetail")}
        />
        <PreferenceRow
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
          <PreferenceRow
            icon="crown"
            accent="amber"
            title={t("deletion.manageSubscription")}
            onPress={() => openSubscriptionSettings(subscription.platform)}
          />
        )}
        <PreferenceRow
          icon="tray-arrow-down"
          accent="teal"
          title={t("deletion.exportFirst")}
          onPress={() => router.push("/export-data")}
        />
      </RowGroup>
    </Screen>
  );
}
