import type { StoreOutcomes } from "@notinha/domain/stores/store";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

/** Returns a function that says which part of a store correction did not become public, and whether it said anything. */
export function useStoreOutcomeToast(): (outcomes: StoreOutcomes) => boolean {
  const { t } = useTranslation("receipts");
  return ({ nameOutcome, pinOutcome }) => {
    const messages = [
      ...(nameOutcome === "pending" ? [t("store.namePending")] : []),
      ...(pinOutcome === "locked" ? [t("pin.locked")] : []),
      ...([nameOutcome, pinOutcome].includes("otherStore")
        ? [t("store.otherTaxId")]
        : []),
    ];
    if (messages.length > 0) toast.info(messages.join(" "));
    return messages.length > 0;
  };
}
