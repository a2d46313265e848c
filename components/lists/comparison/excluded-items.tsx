import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SubjectRow } from "@/components/lists/subject-row";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useSubjectName } from "@/hooks/lists/use-subject-name";

type ExcludedItemsProps = {
  listId: string;
  items: ListItem[];
  /** Shows the items as one row until it is pressed, which keeps the ranking in view. */
  isCollapsible?: boolean;
};

/** Names the free-text items, which have no prices, and offers to pick a product for each. */
export function ExcludedItems({
  listId,
  items: listItems,
  isCollapsible = false,
}: ExcludedItemsProps): ReactNode {
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const getSubjectName = useSubjectName();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const items = listItems.filter(({ subject }) => subject.type === "freeText");
  const [firstItem] = items;
  if (!firstItem) return null;

  function openProductPicker(itemId: string): void {
    router.push({
      pathname: "/list-product",
      params: { listId, itemId },
    });
  }

  if (!isExpanded) {
    const isSingle = items.length === 1;
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="pencil-outline" accent="amber" />}
          title={t("excluded.count", { count: items.length })}
          subtitle={
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {items.map(({ subject }) => getSubjectName(subject)).join(", ")}
            </Text>
          }
          trailing={!isSingle && <Icon name="chevron-down" color="outline" />}
          hasChevron={isSingle}
          onPress={() =>
            isSingle ? openProductPicker(firstItem.id) : setIsExpanded(true)
          }
        />
      </RowGroup>
    );
  }
  return (
    <Section title={t("excluded.title")}>
      <RowGroup>
        {items.map(({ id: itemId, subject }) => (
          <SubjectRow
            key={itemId}
            subject={subject}
            subtitle={t("excluded.chooseProduct")}
            hasChevron
            onPress={() => openProductPicker(itemId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
