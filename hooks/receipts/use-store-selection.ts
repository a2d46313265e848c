import type { Area } from "@notinha/domain/geography/area";
import type { OperationInput } from "@notinha/domain/operations";
import { createStoreChoice } from "@notinha/domain/receipts/review/publication";
import type { StoreSelection } from "@notinha/domain/receipts/review/review-draft";
import type { StoreMatch, StoreSummary } from "@notinha/domain/stores/store";
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import type { ReadReceipt } from "./use-receipt";
import { useReviewDraft } from "./use-review-draft";
import { useStoreOutcomeToast } from "./use-store-outcome-toast";
import { useOperationMutation, useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useDebouncedValue } from "../ui/use-debounced-value";
import { useErrorToast } from "../ui/use-error-message";

export type StoreSelector = {
  selection: StoreSelection | null;
  saveSelection: (selection: StoreSelection, onSaved: () => void) => void;
  isSaving: boolean;
};

/** Before publication a store change goes into the draft. After it, the server moves the receipt's prices. */
export function useStoreSelector(content: ReadReceipt): StoreSelector {
  const { t } = useTranslation("receipts");
  const showError = useErrorToast();
  const showOutcomes = useStoreOutcomeToast();
  const { draft, updateDraft } = useReviewDraft(content);
  const changeMutation = useOperationMutation("changeReceiptStore");
  const { id: receiptId, status, store } = content.receipt;

  if (status !== "published") {
    return {
      selection: draft.storeSelection,
      saveSelection(storeSelection, onSaved) {
        if (updateDraft((current) => ({ ...current, storeSelection })))
          onSaved();
      },
      isSaving: false,
    };
  }
  return {
    selection: store && { store, pin: null },
    saveSelection: (selection, onSaved) =>
      changeMutation.mutate(
        { receiptId, store: createStoreChoice(selection) },
        {
          onError: showError,
          onSuccess(outcomes) {
            if (!showOutcomes(outcomes))
              toast.success(
                t(outcomes.isChanged ? "store.changed" : "store.unchanged"),
              );
            onSaved();
          },
        },
      ),
    isSaving: changeMutation.isPending,
  };
}

/** An empty `query` lists the nearest stores. */
export function useStoreSearch(
  query: string,
  area: Area,
): RemoteData<{ stores: StoreSummary[] }> {
  return useOperationQuery(
    "searchStores",
    { query: useDebouncedValue(query.trim()), area },
    { placeholderData: keepPreviousData },
  );
}

type NewStore = OperationInput<"geocodeStore"> & { name: string };

/** Gives a typed store its approximate location. */
export function useGeocodeStore(): UseMutationResult<
  StoreMatch,
  Error,
  NewStore
> {
  const { firebase } = useServices();
  return useMutation<StoreMatch, Error, NewStore>({
    mutationFn: async (store) => ({
      id: null,
      ...store,
      ...(await callOperation(firebase, "geocodeStore", store)),
    }),
    onError: useErrorToast(),
  });
}
