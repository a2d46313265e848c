import { getSubjectTitle } from "@notinha/domain/lists/list-text";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { parseFreeTextItem } from "@notinha/domain/lists/typed-items";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { usePurchaseHabits } from "@/hooks/lists/use-purchase-habits";
import { useUndoToast } from "@/hooks/lists/use-undo-toast";

const MAX_NAMED_ITEM_COUNT = 3;

type FreeTextOfferProps = { listId: string; items: ListItem[] };

/** Turns all the free text that the vocabulary understands into kinds, in one tap. */
export function FreeTextOffer({
  listId,
  items,
}: FreeTextOfferProps): ReactNode {
  const { t } = useTranslation("comparison");
  const { addItems } = useItemActions();
  const showUndoToast = useUndoToast();
  const habits = usePurchaseHabits();
  const readings = useMemo(
    () =>
      items
        .map((item) => ({ item, parsedItems: parseFreeTextItem(item, habits) }))
        .filter(({ parsedItems }) => parsedItems.length > 0),
    [items, habits],
  );
  const count = readings.length;
  if (count === 0) return null;

  function includeItems(): void {
    const addition = addItems(
      listId,
      readings.flatMap(({ parsedItems }) => parsedItems),
      readings.map(({ item }) => item),
    );
    if (addition)
      showUndoToast(t("freeText.included", { count }), addition.undo);
  }

  const names = readings
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(({ item }) => getSubjectTitle(item.subject))
    .join(", ");
  return (
    <Banner
      tone="success"
      icon="auto-fix"
      title={t("freeText.title", { count })}
      message={count > MAX_NAMED_ITEM_COUNT ? `${names}…` : names}
      action={{ label: t("freeText.include"), onPress: includeItems }}
    />
  );
}
