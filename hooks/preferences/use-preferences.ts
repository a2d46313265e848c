import { languageSchema } from "@notinha/domain/primitives";
import { type createStore, useAtom } from "jotai";
import { createContext, use } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";

import { useRunWithErrorToast } from "../ui/use-error-message";

export type Store = ReturnType<typeof createStore>;

/** The store that outlives a session. Signed-in screens reach it here, because their default store is the user's. */
export const DeviceStoreContext = createContext<Store | undefined>(undefined);

export const preferencesSchema = z.object({
  language: z.enum(["system", ...languageSchema.options]),
  appearance: z.enum(["system", "light", "dark"]),
});
type Preferences = z.infer<typeof preferencesSchema>;

const preferencesAtom = createPersistedAtom<Preferences>(
  "preferences",
  preferencesSchema,
  { language: "system", appearance: "system" },
);

export function usePreferences(): {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
} {
  const [preferences, setPreferences] = useAtom(preferencesAtom, {
    store: use(DeviceStoreContext),
  });
  const runWithErrorToast = useRunWithErrorToast();
  return {
    preferences,
    updatePreferences: (changes) =>
      runWithErrorToast(() => setPreferences({ ...preferences, ...changes })),
  };
}
