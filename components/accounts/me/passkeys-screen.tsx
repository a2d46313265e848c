import type { PasskeySummary } from "@notinha/domain/accounts/passkey";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import {
  useAddPasskey,
  usePasskeys,
  useRemovePasskey,
} from "@/hooks/accounts/use-passkeys";
import { useSignInMethods } from "@/hooks/accounts/use-sign-in";
import { useErrorToast } from "@/hooks/ui/use-error-message";
import { useFormat } from "@/hooks/ui/use-format";
import { useServices } from "@/services/services-context";

import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { IconButton } from "../../ui/icon-button";
import { IconTile } from "../../ui/icon-tile";
import { RemoteContent } from "../../ui/remote-content";
import { Row } from "../../ui/row";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { SkeletonRows } from "../../ui/skeleton";

function PasskeyRow({ passkey }: { passkey: PasskeySummary }): ReactNode {
  const { t } = useTranslation(["accounts", "common"]);
  const { requestConfirmation } = useServices();
  const { formatDate, formatTimestamp } = useFormat();
  const showError = useErrorToast();
  const removePasskey = useRemovePasskey();
  const date = formatDate(getBrasiliaDate(passkey.createdAt), "medium");

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("passkeys.removeTitle"),
      message: t("passkeys.removeMessage"),
      confirmLabel: t("passkeys.remove"),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
    if (isConfirmed)
      removePasskey.mutate({ passkeyId: passkey.id }, { onError: showError });
  }

  return (
    <Row
      leading={<IconTile icon="key-variant" accent="indigo" />}
      title={t("passkeys.createdOn", { date })}
      subtitle={
        passkey.lastUsedAt === null
          ? t("passkeys.neverUsed")
          : t("passkeys.lastUsed", {
              time: formatTimestamp(passkey.lastUsedAt),
            })
      }
      trailingControl={
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="error"
          label={t("passkeys.removeLabel", { date })}
          isLoading={removePasskey.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const passkeyList = usePasskeys();
  const addPasskey = useAddPasskey();
  const showError = useErrorToast();
  const methods = useSignInMethods();

  function registerPasskey(): void {
    addPasskey.mutate(undefined, {
      onSuccess: (isAdded) => isAdded && toast.success(t("passkeys.added")),
      onError: showError,
    });
  }

  return (
    <Screen
      title={t("passkeys.title")}
      onRefresh={passkeyList.refetch}
      footer={
        methods.passkey && (
          <Button
            icon="plus"
            label={t("passkeys.add")}
            isLoading={addPasskey.isPending}
            onPress={registerPasskey}
          />
        )
      }
    >
      <RemoteContent
        remote={passkeyList}
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {({ passkeys }) =>
          passkeys.length === 0 ? (
            <EmptyState
              illustration="passkey"
              title={t("passkeys.emptyTitle")}
              message={t("passkeys.emptyMessage")}
            />
          ) : (
            <Section footnote={t("passkeys.note")}>
              <RowGroup>
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      </RemoteContent>
    </Screen>
  );
}
