import type { ItemContent } from "@notinha/domain/lists/list-item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { useItemLabels } from "@/hooks/lists/use-item-labels";
import { SPACING, TILE_SIZES } from "@/libs/theme/tokens";

import { AmountPill } from "./amount-pill";
import { SubjectIcon } from "./subject-icon";

type TypedItemPreviewProps = {
  text: string;
  items: ItemContent[];
  onAddItems: () => void;
  onAddAsText: () => void;
};

/** Shows what Enter will add, and offers the text as it is instead. */
export function TypedItemPreview({
  text,
  items,
  onAddItems,
  onAddAsText,
}: TypedItemPreviewProps): ReactNode {
  const { t } = useTranslation("lists");
  const getItemLabels = useItemLabels();
  const isUnderstood = items.some(({ subject }) => subject.type !== "freeText");
  const [firstItem, ...otherItems] = items;
  const enterIcon = <Icon name="keyboard-return" color="outline" />;

  return (
    <RowGroup>
      {firstItem && isUnderstood && (
        <Row
          isDense
          leading={<SubjectIcon subject={firstItem.subject} size="sm" />}
          title={items
            .map(
              (item) =>
                getItemLabels(item)[otherItems.length > 0 ? "summary" : "name"],
            )
            .join(", ")}
          subtitle={
            otherItems.length > 0
              ? t("itemCount", { count: items.length })
              : firstItem.note
          }
          trailing={
            <View style={styles.trailing}>
              {otherItems.length === 0 && (
                <AmountPill amount={getItemLabels(firstItem).amount} />
              )}
              {enterIcon}
            </View>
          }
          onPress={onAddItems}
        />
      )}
      <Row
        isDense
        leading={
          <View style={styles.icon}>
            <Icon name="pencil-outline" color="secondaryText" />
          </View>
        }
        title={t(isUnderstood ? "detail.addAsText" : "detail.addFreeText", {
          text,
        })}
        titleColor={isUnderstood ? "secondaryText" : "text"}
        trailing={!isUnderstood && enterIcon}
        onPress={isUnderstood ? onAddAsText : onAddItems}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  icon: { width: TILE_SIZES.sm, alignItems: "center" },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
