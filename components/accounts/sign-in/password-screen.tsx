import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema } from "@notinha/domain/accounts/sign-in-code";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { usePasswordSignIn } from "@/hooks/accounts/use-sign-in";

import { EmailField, PasswordField } from "./credential-fields";
import { SignInStep } from "./sign-in-step";
import { Button } from "../../ui/button";

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1),
});

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const signIn = usePasswordSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, password: "" },
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));
  return (
    <SignInStep
      title={t("password.title")}
      message={t("password.message")}
      error={signIn.error}
      footer={
        <>
          <Button
            label={t("signIn.action")}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t("password.createOrReset")}
            onPress={() =>
              router.push({
                pathname: "/sign-in/new-password",
                params: { email: getValues("email") },
              })
            }
          />
        </>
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
        label={t("password.label")}
        invalidMessage={t("password.missing")}
        autoComplete="current-password"
        autoFocus={email !== ""}
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
