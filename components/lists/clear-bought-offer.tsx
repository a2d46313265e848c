import {
  findBoughtItems,
  type TakenProduct,
} from "@notinha/domain/lists/bought-items";
import { getSubjectTitle } from "@notinha/domain/lists/list-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useLists } from "@/hooks/lists/use-lists";
import { useServices } from "@/services/services-context";

const MAX_NAMED_ITEM_COUNT = 4;

/** After Publish, offers to take what the receipt bought off the list that it came from. */
export function ClearBoughtOffer({
  lines,
}: {
  lines: TakenProduct[];
}): ReactNode {
  const { t } = useTranslation("lists");
  const { clock } = useServices();
  const { removeItems } = useItemActions();
  const lists = useLists().data ?? [];
  const [isAnswered, setIsAnswered] = useState(false);
  const bought = isAnswered
    ? null
    : findBoughtItems(lists, lines, clock.getTime());
  if (!bought) return null;

  const { list, items } = bought;
  const names = items
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(({ subject }) => getSubjectTitle(subject));
  return (
    <Banner
      tone="neutral"
      icon="cart-check"
      title={t("shopping.clearTitle", { count: items.length, name: list.name })}
      message={names.join(", ") + (items.length > names.length ? "…" : "")}
      action={{
        label: t("shopping.clear"),
        onPress() {
          setIsAnswered(true);
          removeItems(list.id, items);
        },
      }}
    />
  );
}
