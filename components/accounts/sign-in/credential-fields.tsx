import { MAX_PASSWORD_LENGTH } from "@notinha/domain/accounts/sign-in-code";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField, type FormFieldProps } from "../../ui/form-field";
import { IconButton } from "../../ui/icon-button";

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, "label" | "invalidMessage">,
): ReactNode {
  const { t } = useTranslation("accounts");
  return (
    <FormField
      label={t("email.label")}
      placeholder={t("email.placeholder")}
      invalidMessage={t("email.invalid")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation("accounts");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      maxLength={MAX_PASSWORD_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          color="secondaryText"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "password.hide" : "password.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
