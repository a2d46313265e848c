import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns to the previous screen, or to Map when a link opened the only screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace("/")),
    [router],
  );
}
