import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema } from "@notinha/domain/accounts/sign-in-code";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSendCode } from "@/hooks/accounts/use-code-sign-in";

import { EmailField } from "./credential-fields";
import { SignInStep } from "./sign-in-step";
import { Button } from "../../ui/button";

const formSchema = z.object({ email: emailSchema });

export function EmailScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const sendCode = useSendCode();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "" },
  });
  const submitForm = handleSubmit(({ email }) =>
    sendCode.mutate({
      recipient: { channel: "email", address: email },
      password: null,
    }),
  );
  return (
    <SignInStep
      title={t("email.title")}
      message={t("email.message")}
      error={sendCode.error}
      footer={
        <>
          <Button
            label={t("code.send")}
            isLoading={sendCode.isPending}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t("email.usePassword")}
            onPress={() =>
              router.push({
                pathname: "/sign-in/password",
                params: getValues(),
              })
            }
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
