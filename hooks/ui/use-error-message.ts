import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { convertToAppError } from "@/api/request";
import { playErrorHaptic } from "@/libs/haptics";

/** Returns a function that gives the translated message for any error, never its exception text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  return useCallback((error) => t(convertToAppError(error).code), [t]);
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      playErrorHaptic();
      toast.error(getErrorMessage(error));
    },
    [getErrorMessage],
  );
}

/** Returns a function that runs a synchronous `action`, such as a write to disk. If it throws, the function shows the error and returns false. */
export function useRunWithErrorToast(): (action: () => void) => boolean {
  const showError = useErrorToast();
  return useCallback(
    (action) => {
      try {
        action();
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [showError],
  );
}
