import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, useRef } from "react";

import { usePremium } from "./use-premium";

/** Returns a function that runs `action` for a Premium user, and for a free user after a purchase on the Paywall. */
export function usePremiumAction(): (action: () => void) => void {
  const router = useRouter();
  const { isPremium } = usePremium();
  const deferredAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredAction.current;
      deferredAction.current = null;
      if (isPremium) action?.();
    }, [isPremium]),
  );

  return (action) => {
    if (isPremium) return action();
    deferredAction.current = action;
    router.push("/paywall");
  };
}
