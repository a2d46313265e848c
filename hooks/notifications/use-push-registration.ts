import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import { noop, withTimeout } from "es-toolkit";
import { useCallback } from "react";

import { callOperation } from "@/api/operations";
import type { PushPermission } from "@/services/notifications/types";
import { useServices } from "@/services/services-context";

import { useUser } from "../accounts/use-user";

const PERMISSION_QUERY_KEY = ["pushPermission"];

/** Offline, iOS holds the request for a device token open. */
const SIGN_OUT_TIMEOUT_MS = milliseconds({ seconds: 3 });

/** Undefined until the system has answered. Read again when the user returns from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { getPushPermission } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: getPushPermission,
    staleTime: 0,
    networkMode: "always",
  }).data;
}

/** A failure is not shown: notifications still reach the in-app list, and the next launch tries again. */
export function useRegisterPushToken(): (options: {
  shouldPrompt: boolean;
}) => void {
  const { firebase, push } = useServices();
  const { pushToken } = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(options: { shouldPrompt: boolean }) {
      const registration = await push.register(options);
      if (registration && registration.token !== pushToken)
        await callOperation(firebase, "registerPushToken", registration);
    },
    networkMode: "always",
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  }).mutate;
}

/** Returns a function that requests the permission, for use after a scan or a new alert. The system limits its prompts. */
export function useRequestPushPermission(): () => void {
  const registerPushToken = useRegisterPushToken();
  return useCallback(
    () => registerPushToken({ shouldPrompt: true }),
    [registerPushToken],
  );
}

/** Returns the function to await before sign-out. It never rejects, because either step alone stops delivery. */
export function useUnregisterPushToken(): () => Promise<void> {
  const { firebase, push, revokePushToken } = useServices();

  async function removeServerToken(): Promise<void> {
    const registration = await push.register({ shouldPrompt: false });
    if (registration)
      await callOperation(firebase, "unregisterPushToken", {
        token: registration.token,
      });
  }

  return async () => {
    await withTimeout(removeServerToken, SIGN_OUT_TIMEOUT_MS).catch(noop);
    await withTimeout(revokePushToken, SIGN_OUT_TIMEOUT_MS).catch(noop);
  };
}
