import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_DISPLAY_NAME_LENGTH,
  userSettingsSchema,
} from "@notinha/domain/accounts/user";
import type { InvitePreview } from "@notinha/domain/lists/invite";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Illustration } from "@/components/ui/illustration";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useUpdateSettings } from "@/hooks/accounts/use-profile";
import { useUser } from "@/hooks/accounts/use-user";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { SPACING } from "@/libs/theme/tokens";

const formSchema = z.object({
  displayName: userSettingsSchema.shape.displayName.min(1),
});

function InviteSummary({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation("lists");
  const name = preview.inviterName || t("unnamedMember");
  return (
    <View style={styles.summary}>
      <Illustration name="list" icon="account-plus" />
      <Text variant="lead" color="secondaryText" align="center">
        {t("invitation.from", { name })}
      </Text>
      <Text role="heading" variant="title" align="center">
        {preview.listName}
      </Text>
      <View style={styles.badges}>
        <Badge
          icon="account-multiple"
          label={t("memberCount", { count: preview.memberCount })}
        />
        <Badge
          icon="format-list-checks"
          label={t("itemCount", { count: preview.itemCount })}
        />
      </View>
      <Text color="secondaryText" align="center">
        {t("invitation.benefit")}
      </Text>
    </View>
  );
}

type InviteAcceptanceProps = {
  preview: InvitePreview;
  isAccepting: boolean;
  onAccept: () => void;
};

/** Asks a user without a name for one, which the other members will see. */
export function InviteAcceptance({
  preview,
  isAccepting,
  onAccept,
}: InviteAcceptanceProps): ReactNode {
  const { t } = useTranslation("lists");
  const goBack = useGoBack();
  const { displayName } = useUser();
  const updateSettings = useUpdateSettings();
  const [needsName] = useState(displayName === "");
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const submitForm = form.handleSubmit((changes) => {
    if (!needsName || updateSettings(changes)) onAccept();
  });

  return (
    <Screen
      footer={
        <>
          <Button
            label={t("invitation.accept")}
            isLoading={isAccepting}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t("invitation.decline")}
            onPress={goBack}
          />
        </>
      }
    >
      <InviteSummary preview={preview} />
      {needsName && (
        <FormField
          control={form.control}
          name="displayName"
          label={t("invitation.name")}
          hint={t("invitation.nameHint")}
          invalidMessage={t("invitation.nameInvalid")}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
