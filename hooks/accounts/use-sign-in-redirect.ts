import {
  type Href,
  useGlobalSearchParams,
  useIsFocused,
  useRouter,
  useSegments,
} from "expo-router";
import { atom, useAtom, useSetAtom } from "jotai";
import { use, useEffect, useEffectEvent, useRef } from "react";

import { DeviceStoreContext } from "../preferences/use-preferences";

/** The route that a signed-out user requested, which opens after sign-in. */
const pendingLinkAtom = atom<Href | null>(null);

/** Sends a signed-out user to Sign-in. `userId` is undefined while the session is being restored. */
export function useSignInRedirect(userId: string | null | undefined): void {
  const router = useRouter();
  const segments = useSegments();
  const params = useGlobalSearchParams();
  const isFocused = useIsFocused();
  const setPendingLink = useSetAtom(pendingLinkAtom, {
    store: use(DeviceStoreContext),
  });
  const wasSignedIn = useRef(false);

  const openSignIn = useEffectEvent(() => {
    // The route on which a session ended must not open for the next user.
    setPendingLink(
      wasSignedIn.current
        ? null
        : { pathname: `/${segments.join("/")}`, params },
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
  const [pendingLink, setPendingLink] = useAtom(pendingLinkAtom, {
    store: use(DeviceStoreContext),
  });

  const openPendingLink = useEffectEvent(() => {
    router.replace(pendingLink ?? "/", { withAnchor: true });
    setPendingLink(null);
  });

  useEffect(() => {
    if (isSignedIn) openPendingLink();
  }, [isSignedIn]);
}
