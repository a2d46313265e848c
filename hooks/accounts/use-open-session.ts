import { attempt } from "es-toolkit";
import { useAtom } from "jotai";
import { use, useCallback } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";

import { DeviceStoreContext } from "../preferences/use-preferences";

const hasOpenSessionAtom = createPersistedAtom(
  "open-session",
  z.boolean(),
  false,
);

/** True from sign-in until the user signs out, so a signed-out app knows that the server ended the session. */
export function useHasOpenSession(): [
  boolean,
  (hasOpenSession: boolean) => void,
] {
  const [hasOpenSession, setHasOpenSession] = useAtom(hasOpenSessionAtom, {
    store: use(DeviceStoreContext),
  });
  // A full disk must not stop a sign-in or a sign-out.
  const saveHasOpenSession = useCallback(
    (value: boolean) => void attempt(() => setHasOpenSession(value)),
    [setHasOpenSession],
  );
  return [hasOpenSession, saveHasOpenSession];
}
