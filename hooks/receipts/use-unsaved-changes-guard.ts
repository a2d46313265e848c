import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useServices } from "@/services/services-context";

import { useGoBack } from "../ui/use-go-back";

/** Asks before a swipe or a back gesture loses typed text. The returned function closes the screen without asking. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation("receipts");
  const { requestConfirmation } = useServices();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    // Android cannot cancel a sheet's swipe: the POP comes after the sheet is gone. Its back gesture sends GO_BACK.
    const isAlreadyDismissed =
      Platform.OS === "android" && data.action.type === "POP";
    const mayLeave =
      isSaved.current ||
      isAlreadyDismissed ||
      (await requestConfirmation({
        title: t("unsaved.title"),
        message: t("unsaved.message"),
        confirmLabel: t("discard.action"),
        cancelLabel: t("unsaved.keepEditing"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    goBack();
  };
}
