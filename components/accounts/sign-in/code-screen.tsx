import {
  CODE_LENGTH,
  formatPhoneNumber,
} from "@notinha/domain/accounts/sign-in-code";
import { isTransientError } from "@notinha/domain/errors";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  type SentCode,
  useResendCountdown,
  useSendCode,
  useSentCode,
  useVerifyCode,
} from "@/hooks/accounts/use-code-sign-in";
import { playErrorHaptic } from "@/libs/haptics";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { CodeField } from "./code-field";
import { SignInStep } from "./sign-in-step";
import { Button } from "../../ui/button";
import { Text } from "../../ui/text";

function CodeForm({ sentCode }: { sentCode: SentCode }): ReactNode {
  const { t } = useTranslation("accounts");
  const [code, setCode] = useState("");
  const verifyCode = useVerifyCode(sentCode);
  const sendCode = useSendCode();
  const remainingSeconds = useResendCountdown(sentCode.sentAt);
  const { channel, address } = sentCode.recipient;
  const isVerifying = verifyCode.isPending || verifyCode.isSuccess;

  function submitCode(completeCode: string): void {
    sendCode.reset();
    verifyCode.mutate(completeCode, {
      onError(error) {
        playErrorHaptic();
        // After a network failure the code is still valid.
        if (!isTransientError(error)) setCode("");
      },
    });
  }

  function changeCode(newCode: string): void {
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else verifyCode.reset();
  }

  return (
    <SignInStep
      title={t("code.title")}
      message={t(`code.sentBy.${channel}`, {
        address: channel === "phone" ? formatPhoneNumber(address) : address,
      })}
      error={sendCode.error ?? verifyCode.error}
      footer={
        <>
          <Button
            label={t("signIn.action")}
            isLoading={isVerifying}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          {remainingSeconds > 0 ? (
            <Text color="secondaryText" align="center" style={styles.countdown}>
              {t("code.resendIn", { remainingSeconds })}
            </Text>
          ) : (
            <Button
              variant="text"
              label={t("code.resend")}
              isLoading={sendCode.isPending}
              onPress={() => sendCode.mutate(sentCode)}
            />
          )}
        </>
      }
    >
      <CodeField
        label={t("code.label")}
        code={code}
        isInvalid={verifyCode.isError && code === ""}
        autoComplete={channel === "phone" ? "sms-otp" : "one-time-code"}
        onChangeCode={changeCode}
      />
    </SignInStep>
  );
}

export function CodeScreen(): ReactNode {
  const sentCode = useSentCode();
  if (!sentCode) return <Redirect href="/sign-in" />;
  return <CodeForm key={sentCode.requestToken} sentCode={sentCode} />;
}

const styles = StyleSheet.create({
  countdown: { minHeight: SIZES.touchTarget, paddingTop: SPACING.md },
});
