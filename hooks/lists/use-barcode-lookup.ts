import type { ProductSubject } from "@notinha/domain/lists/list-item";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useOperationMutation } from "../core/use-operation";
import { useArea } from "../accounts/use-user";
import { useErrorToast } from "../ui/use-error-message";

/** Calls `onFound` with the scanned product, or says why there is none. */
export function useBarcodeLookup(onFound: (subject: ProductSubject) => void): {
  lookUpBarcode: (barcode: string) => void;
  isLoading: boolean;
} {
  const { t } = useTranslation("lists");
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
            else toast(t("detail.barcodeUnknown"));
          },
          onError: showError,
        },
      ),
  };
}
