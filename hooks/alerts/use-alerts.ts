import type {
  Alert,
  AlertCondition,
  AlertTarget,
} from "@notinha/domain/alerts/alert";
import type { OperationOutput } from "@notinha/domain/operations";
import type { UseQueryResult } from "@tanstack/react-query";

import { createAlertsSubscription } from "@/api/alerts";
import { useServices } from "@/services/services-context";

import { useOperationMutation, useOperationQuery } from "../core/use-operation";
import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useRequestPushPermission } from "../notifications/use-push-registration";
import { usePremium } from "../premium/use-premium";
import { usePremiumAction } from "../premium/use-premium-action";
import { useArea, useUser } from "../accounts/use-user";
import { useErrorToast } from "../ui/use-error-message";

/** Newest first. */
export function useAlerts(): RemoteData<Alert[]> {
  const { firebase } = useServices();
  const { id: userId } = useUser();
  return useSubscription(
    "alerts",
    [userId],
    createAlertsSubscription(firebase, userId),
  );
}

/** The user's alert for one product or list, or null. */
export function useAlert(type: AlertTarget["type"], id: string): Alert | null {
  return (
    useAlerts().data?.find(
      ({ target }) => target.type === type && target.id === id,
    ) ?? null
  );
}

export function useAlertPrices(): UseQueryResult<
  OperationOutput<"getAlertPrices">
> {
  return useOperationQuery("getAlertPrices", { area: useArea() });
}

export function useSaveProductAlert(productId: string): {
  saveAlert: (condition: AlertCondition, onSaved: () => void) => void;
  isSaving: boolean;
  error: Error | null;
} {
  const { mutate, isPending, error } = useOperationMutation("setProductAlert");
  const requestPushPermission = useRequestPushPermission();
  return {
    isSaving: isPending,
    error,
    saveAlert: (condition, onSaved) =>
      mutate(
        { productId, condition },
        {
          onSuccess() {
            requestPushPermission();
            onSaved();
          },
        },
      ),
  };
}

type AlertToggle = {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
};

/** Pauses and resumes an alert. Resuming shows the Paywall first to a free user. */
export function useAlertToggle(alert: Alert): AlertToggle {
  const { isPremium } = usePremium();
  const runWithPremium = usePremiumAction();
  const showError = useErrorToast();
  const { mutate, isPending, variables } =
    useOperationMutation("setAlertActive");
  function setActive(active: boolean): void {
    mutate({ alertId: alert.id, active }, { onError: showError });
  }
  return {
    isEnabled: isPremium && (isPending ? variables.active : alert.active),
    setEnabled: (isEnabled) =>
      isEnabled ? runWithPremium(() => setActive(true)) : setActive(false),
  };
}

export function useDeleteAlert(): (alert: Alert) => void {
  const showError = useErrorToast();
  const { mutate } = useOperationMutation("deleteAlert");
  return (alert) => mutate({ alertId: alert.id }, { onError: showError });
}

/** The switch that watches every product on a list. Turning it on shows the Paywall first to a free user. */
export function useListAlert(listId: string): AlertToggle {
  const alert = useAlert("list", listId);
  const { isPremium } = usePremium();
  const runWithPremium = usePremiumAction();
  const requestPushPermission = useRequestPushPermission();
  const showError = useErrorToast();
  const createMutation = useOperationMutation("setListAlert");
  const deleteAlert = useDeleteAlert();
  return {
    isEnabled:
      isPremium && (createMutation.isPending || alert?.active === true),
    setEnabled(isEnabled) {
      if (isEnabled) {
        runWithPremium(() =>
          createMutation.mutate(
            { listId },
            { onSuccess: requestPushPermission, onError: showError },
          ),
        );
      } else if (alert) deleteAlert(alert);
    },
  };
}
