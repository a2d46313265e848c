import type { ProductSubject } from "@notinha/domain/lists/list-item";
import { toast } from "sonner-native";

import { useOperationMutation } from "../core/use-operation";
import { useArea } from "../accounts/use-user";
import { useErrorToast } from "../ui/use-error-message";

/** Calls `onFound` with the scanned product, or shows `notFoundMessage` when the catalogue lacks the barcode. */
export function useBarcodeLookup(
  onFound: (subject: ProductSubject) => void,
  notFoundMessage: string,
): {
  lookUpBarcode: (barcode: string) => void;
  isLoading: boolean;
} {
  const area = useArea();
  const showError = useErrorToast();
  const { mutate, isPending } = useOperationMutation("suggestListItems");

  return {
    isLoading: isPending,
    lookUpBarcode: (barcode) =>
      mutate(
        { query: barcode, area },
        {
          onSuccess({ suggestions }) {
            const match = suggestions
              .map(({ subject }) => subject)
              .find((subject) => subject.type === "product");
            if (match) onFound(match);
            else toast(notFoundMessage);
          },
          onError: showError,
        },
      ),
  };
}
