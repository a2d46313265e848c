import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema } from "@notinha/domain/accounts/sign-in-code";
import {
  MAX_LIST_MEMBER_COUNT,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ErrorBanner } from "@/components/ui/error-banner";
import { FormField } from "@/components/ui/form-field";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useIsOnline } from "@/hooks/core/use-is-online";
import { useInviteSender } from "@/hooks/lists/use-invites";
import { useListProgress } from "@/hooks/lists/use-list-progress";
import { useUser } from "@/hooks/accounts/use-user";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { ListIcon } from "./list-icon";
import { ListLoader } from "./list-loader";
import { OpenInvites } from "./open-invites";

const formSchema = z.object({ email: emailSchema });

function InviteForm({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common", "errors"]);
  const router = useRouter();
  const { displayName } = useUser();
  const isOnline = useIsOnline();
  const sender = useInviteSender(list);
  const { label } = useListProgress(list);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "" },
  });
  useUnsavedChangesGuard(form);
  const submitEmail = form.handleSubmit(({ email }) =>
    sender.sendInvite(email, () => form.reset()),
  );
  const isFull = list.members.length >= MAX_LIST_MEMBER_COUNT;
  const isDisabled = isFull || !isOnline;

  return (
    <Sheet title={t("invite.title")}>
      <RowGroup>
        <Row
          leading={<ListIcon list={list} />}
          title={list.name}
          subtitle={label}
        />
      </RowGroup>
      {displayName === "" && (
        <Banner
          icon="account"
          tone="neutral"
          title={t("invite.unnamedTitle")}
          message={t("invite.unnamedMessage")}
          action={{
            label: t("invite.addName"),
            onPress: () => router.push("/name"),
          }}
        />
      )}
      {isFull && (
        <Banner
          icon="account-group"
          title={t("errors:listMemberLimitReached")}
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-off-outline" title={t("invite.offline")} />
      )}
      <ErrorBanner error={sender.shareError} />
      <Section footnote={t("invite.rules")}>
        <Button
          icon="share-variant"
          label={t("invite.shareLink")}
          isLoading={sender.isSharing}
          isDisabled={isDisabled}
          onPress={sender.shareInvite}
        />
      </Section>
      <FormField
        control={form.control}
        name="email"
        label={t("invite.emailLabel")}
        placeholder={t("invite.emailPlaceholder")}
        hint={t("invite.emailHint")}
        invalidMessage={t("invite.emailInvalid")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ErrorBanner error={sender.sendError} />
      <Button
        variant="secondary"
        icon="send"
        label={t("invite.send")}
        isLoading={sender.isSending}
        isDisabled={isDisabled}
        onPress={submitEmail}
      />
      {sender.sentEmail && (
        <Banner
          tone="success"
          icon="check-circle"
          title={t("invite.sentTitle")}
          message={t("invite.sentMessage", { email: sender.sentEmail })}
        />
      )}
      {isOnline && <OpenInvites list={list} />}
    </Sheet>
  );
}

export function InviteSheet(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return (
    <ListLoader listId={listId} variant="sheet">
      {(list) => <InviteForm list={list} />}
    </ListLoader>
  );
}
