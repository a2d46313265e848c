import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_DISPLAY_NAME_LENGTH,
  userSettingsSchema,
} from "@notinha/domain/accounts/user";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateSettings } from "@/hooks/accounts/use-profile";
import { useUser } from "@/hooks/accounts/use-user";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";

import { Button } from "../../ui/button";
import { FormField } from "../../ui/form-field";
import { Sheet } from "../../ui/screen";

const formSchema = userSettingsSchema.pick({ displayName: true });

export function NameSheet(): ReactNode {
  const { t } = useTranslation(["accounts", "common"]);
  const { displayName } = useUser();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const { closeSheet } = useUnsavedChangesGuard(form);
  const submitForm = form.handleSubmit((changes) => {
    if (updateSettings(changes)) closeSheet();
  });
  return (
    <Sheet
      title={t("name.title")}
      footer={<Button label={t("common:save")} onPress={submitForm} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t("name.label")}
        hint={t("name.hint")}
        invalidMessage={t("name.tooLong", {
          maxLength: MAX_DISPLAY_NAME_LENGTH,
        })}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
