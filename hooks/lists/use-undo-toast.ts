import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

export function useUndoToast(): (message: string, undo: () => void) => void {
  const { t } = useTranslation();
  return useCallback(
    (message, undo) => {
      const toastId = toast(message, {
        action: {
          label: t("undo"),
          onClick() {
            undo();
            toast.dismiss(toastId);
          },
        },
      });
    },
    [t],
  );
}
