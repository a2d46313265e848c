import {
  type Href,
  useGlobalSearchParams,
  useIsFocused,
  usePathname,
  useRouter,
  useSegments,
} from "expo-router";
import { useAtom } from "jotai";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";

import { DeviceStoreContext } from "../preferences/use-preferences";
import { useRunWithErrorToast } from "../ui/use-error-message";

/** The route that a signed-out user requested. It is on disk, because fetching a sign-in code may cost the app its process. */
const pendingLinkAtom = createPersistedAtom(
  "pending-link",
  z
    .object({
      pathname: z.string(),
      params: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
    })
    .nullable(),
  null,
);

function usePendingLink() {
  return useAtom(pendingLinkAtom, { store: use(DeviceStoreContext) });
}

/** Sends a signed-out user to Sign-in. `userId` is undefined while the session is being restored. */
export function useSignInRedirect(userId: string | null | undefined): void {
  const router = useRouter();
  const pathname = `/${useSegments().join("/")}`;
  const isHome = usePathname() === "/";
  const params = useGlobalSearchParams<Record<string, string | string[]>>();
  const isFocused = useIsFocused();
  const [, setPendingLink] = usePendingLink();
  const runWithErrorToast = useRunWithErrorToast();
  const wasSignedIn = useRef(false);

  const openSignIn = useEffectEvent(() => {
    // The route on which a session ended must not open for the next user. A plain launch keeps the earlier link.
    if (wasSignedIn.current || !isHome)
      runWithErrorToast(() =>
        setPendingLink(wasSignedIn.current ? null : { pathname, params }),
      );
    router.dismissTo("/sign-in");
  });

  useEffect(() => {
    if (userId) wasSignedIn.current = true;
    if (userId === null && isFocused) openSignIn();
  }, [userId, isFocused]);
}

/** Leaves Sign-in for the pending link, or for Map, when `isSignedIn` turns true. */
export function useSignedInRedirect(isSignedIn: boolean): void {
  const router = useRouter();
  const [pendingLink] = usePendingLink();

  const openPendingLink = useEffectEvent(() => {
    router.replace((pendingLink as Href | null) ?? "/", { withAnchor: true });
  });

  useEffect(() => {
    if (isSignedIn) openPendingLink();
  }, [isSignedIn]);
}

/** Clears the pending link once the signed-in screens show, and opens it if a restart before the city choice lost it. */
export function useResumePendingLink(): void {
  const router = useRouter();
  const isHome = usePathname() === "/";
  const [pendingLink, setPendingLink] = usePendingLink();
  const runWithErrorToast = useRunWithErrorToast();

  const resumePendingLink = useEffectEvent(() => {
    if (!pendingLink) return;
    if (isHome) router.navigate(pendingLink as Href);
    runWithErrorToast(() => setPendingLink(null));
  });

  useEffect(() => resumePendingLink(), []);
}
