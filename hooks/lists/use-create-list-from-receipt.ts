import {
  createReceiptItems,
  type PurchasedLine,
} from "@notinha/domain/lists/receipt-items";
import {
  MAX_LIST_ITEM_COUNT,
  MAX_LIST_NAME_LENGTH,
} from "@notinha/domain/lists/shopping-list";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import { truncateText } from "@notinha/domain/text";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";

import { useCreateList } from "./use-change-list";

/** Creates a list of what a published receipt bought, and opens it. */
export function useCreateListFromReceipt(): (
  receipt: Pick<Receipt, "store">,
  lines: PurchasedLine[],
) => void {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const createList = useCreateList();

  return ({ store }, lines) => {
    const name = store
      ? t("fromReceipt.name", { storeName: store.name })
      : t("fromReceipt.defaultName");
    const items = createReceiptItems(lines);
    const listId = createList(
      truncateText(name, MAX_LIST_NAME_LENGTH),
      items.slice(0, MAX_LIST_ITEM_COUNT),
    );
    if (!listId) return;

    playSuccessHaptic();
    if (items.length > MAX_LIST_ITEM_COUNT)
      toast(t("fromReceipt.truncated", { count: MAX_LIST_ITEM_COUNT }));
    router.push(`/list/${listId}`);
  };
}
