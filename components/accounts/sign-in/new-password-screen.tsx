import { zodResolver } from "@hookform/resolvers/zod";
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  passwordSchema,
} from "@notinha/domain/accounts/sign-in-code";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSendCode } from "@/hooks/accounts/use-code-sign-in";

import { EmailField, PasswordField } from "./credential-fields";
import { SignInStep } from "./sign-in-step";
import { Button } from "../../ui/button";

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

/** Serves both signing up with a password and resetting one, so it never tells whether the account exists. */
export function NewPasswordScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const sendCode = useSendCode();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, password: "" },
  });
  const submitForm = handleSubmit((values) =>
    sendCode.mutate({
      recipient: { channel: "email", address: values.email },
      password: values.password,
    }),
  );
  const lengthRule = t("newPassword.lengthRule", {
    minLength: MIN_PASSWORD_LENGTH,
  });
  return (
    <SignInStep
      title={t("newPassword.title")}
      message={t("newPassword.message")}
      error={sendCode.error}
      footer={
        <Button
          label={t("code.send")}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <EmailField
        control={control}
        name="email"
        autoFocus={email === ""}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("newPassword.label")}
        hint={lengthRule}
        invalidMessage={lengthRule}
        autoComplete="new-password"
        autoFocus={email !== ""}
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
