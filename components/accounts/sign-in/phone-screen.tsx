import { zodResolver } from "@hookform/resolvers/zod";
import { phoneNumberSchema } from "@notinha/domain/accounts/sign-in-code";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSendCode } from "@/hooks/accounts/use-code-sign-in";

import { SignInStep } from "./sign-in-step";
import { Button } from "../../ui/button";
import { FormField } from "../../ui/form-field";

const formSchema = z.object({ phoneNumber: phoneNumberSchema });

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phoneNumber: "" },
  });
  const submitForm = handleSubmit(({ phoneNumber }) =>
    sendCode.mutate({
      recipient: { channel: "phone", address: phoneNumber },
      password: null,
    }),
  );
  return (
    <SignInStep
      title={t("phone.title")}
      message={t("phone.message")}
      error={sendCode.error}
      footer={
        <Button
          label={t("code.send")}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="phoneNumber"
        label={t("phone.label")}
        invalidMessage={t("phone.invalid")}
        prefix="+55"
        placeholder="(11) 91234-5678"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
