import {
  useLocalSearchParams,
  useNavigation,
  usePathname,
  useRouter,
} from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { atom, useStore } from "jotai";
import { useEffect, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useServices } from "@/services/services-context";

import { useGoBack } from "./use-go-back";

/** Carries a dismissed sheet's values to the sheet that reopens in its place. */
const dismissedValuesAtom = atom<FieldValues | null>(null);

type UnsavedChangesGuard = {
  /** Goes back without asking. */
  closeSheet: () => void;
  /** Call it before any other navigation that removes the sheet after a save. */
  disableGuard: () => void;
};

/**
 * Asks before the close button, a swipe or the back gesture discards a dirty `form`.
 * Android cannot cancel a sheet's swipe, so there "Keep editing" opens the route again with the same values.
 */
export function useUnsavedChangesGuard<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): UnsavedChangesGuard {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const navigation = useNavigation();
  const router = useRouter();
  const route = { pathname: usePathname(), params: useLocalSearchParams() };
  const goBack = useGoBack();
  const store = useStore();
  const isDisabled = useRef(false);
  const { formState, getValues, reset } = form;

  useEffect(() => {
    const values = store.get(dismissedValuesAtom);
    store.set(dismissedValuesAtom, null);
    if (values) reset(values as Values, { keepDefaultValues: true });
  }, [store, reset]);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t("unsavedChanges.title"),
      message: t("unsavedChanges.message"),
      confirmLabel: t("unsavedChanges.discard"),
      cancelLabel: t("unsavedChanges.keepEditing"),
      isDestructive: true,
    });
  }

  async function reopenUnlessDiscarded(values: Values): Promise<void> {
    if (await confirmDiscard()) return;
    store.set(dismissedValuesAtom, values);
    router.push(route);
  }

  usePreventRemove(formState.isDirty, async ({ data: { action } }) => {
    if (isDisabled.current) return navigation.dispatch(action);
    // On Android, POP arrives after the native sheet has closed. The back gesture sends GO_BACK.
    if (Platform.OS === "android" && action.type === "POP") {
      navigation.dispatch(action);
      return reopenUnlessDiscarded(getValues());
    }
    if (await confirmDiscard()) navigation.dispatch(action);
  });

  function disableGuard(): void {
    isDisabled.current = true;
  }

  return {
    disableGuard,
    closeSheet() {
      disableGuard();
      goBack();
    },
  };
}
