import type { ComparisonItem } from "@notinha/domain/lists/comparison";
import { getItemId } from "@notinha/domain/lists/list-item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useSubjectName } from "@/hooks/lists/use-subject-name";

type UnpricedItemsProps = { items: ComparisonItem[]; itemIds: string[] };

/** Names the items that the estimate leaves out because no store has a price for them. */
export function UnpricedItems({
  items,
  itemIds,
}: UnpricedItemsProps): ReactNode {
  const { t } = useTranslation("comparison");
  const getSubjectName = useSubjectName();
  const names = items
    .filter(({ subject }) => itemIds.includes(getItemId(subject)))
    .map(({ subject }) => getSubjectName(subject));
  if (names.length === 0) return null;
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="tag-off-outline" accent="amber" />}
        title={t("estimate.unpricedTitle", { count: names.length })}
        subtitle={`${names.join(", ")}. ${t("estimate.unpricedNote")}`}
      />
    </RowGroup>
  );
}
