import {
  RESEND_DELAY_SECONDS,
  type CodeRecipient,
} from "@notinha/domain/accounts/sign-in-code";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { differenceInSeconds } from "date-fns";
import { millisecondsInSecond } from "date-fns/constants";
import { useRouter } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { callAuthentication, signInWithCode } from "@/api/sign-in";
import { useServices } from "@/services/services-context";

import { useLanguage } from "../ui/use-language";

/** `password` is the one to set when the code is verified. */
type CodeRequest = { recipient: CodeRecipient; password: string | null };
export type SentCode = CodeRequest & { requestToken: string; sentAt: number };

// In memory and not in the URL, because it can hold a password.
const sentCodeAtom = atom<SentCode | null>(null);

export function useSentCode(): SentCode | null {
  return useAtomValue(sentCodeAtom);
}

/** Sends a code and opens the screen that asks for it. */
export function useSendCode(): UseMutationResult<void, Error, CodeRequest> {
  const { firebase, clock } = useServices();
  const router = useRouter();
  const language = useLanguage();
  const setSentCode = useSetAtom(sentCodeAtom);
  return useMutation({
    async mutationFn({ recipient, password }) {
      const { requestToken } = await callAuthentication(firebase, "sendCode", {
        recipient,
        language,
      });
      setSentCode({
        recipient,
        password,
        requestToken,
        sentAt: clock.getTime(),
      });
      router.navigate("/sign-in/code");
    },
  });
}

export function useVerifyCode({
  recipient,
  requestToken,
  password,
}: SentCode): UseMutationResult<void, Error, string> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (code) =>
      signInWithCode(firebase, { recipient, requestToken, password, code }),
  });
}

/** Seconds until another code may be sent. It reads the clock, because timers pause while the app is in the background. */
export function useResendCountdown(sentAt: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(
      () => setNow(clock.getTime()),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [clock]);
  const elapsedSeconds = Math.max(0, differenceInSeconds(now, sentAt));
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}
