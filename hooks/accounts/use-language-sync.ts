import type { Language } from "@notinha/domain/primitives";
import { useEffect, useEffectEvent } from "react";

import { useUpdateSettings } from "./use-profile";
import { useUser } from "./use-user";
import { useLanguage } from "../ui/use-language";

/** Saves the app's language to the profile, which mail and notifications use. */
export function useLanguageSync(): void {
  const user = useUser();
  const updateSettings = useUpdateSettings();
  const appLanguage = useLanguage();

  // Does not react to the profile: two phones in different languages would overwrite each other in a loop.
  const saveLanguage = useEffectEvent((language: Language) => {
    if (user.language !== language) updateSettings({ language });
  });
  useEffect(() => saveLanguage(appLanguage), [appLanguage]);
}
