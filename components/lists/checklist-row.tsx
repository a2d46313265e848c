import type { ListItem } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { SubjectIcon } from "./subject-icon";

export type ChecklistRowProps = {
  item: ListItem;
  title: string;
  caption: string;
  /** Sets the caption off, for good news. */
  isCaptionHighlighted?: boolean;
  trailing: ReactNode;
  isUnsent: boolean;
  onToggle: (item: ListItem) => void;
  onEdit: (item: ListItem) => void;
};

export function ChecklistRow({
  item,
  title,
  caption,
  isCaptionHighlighted = false,
  trailing,
  isUnsent,
  onToggle,
  onEdit,
}: ChecklistRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const getSubjectName = useSubjectName();
  const isNarrow = useIsLayoutNarrow();
  const { subject, checked } = item;

  return (
    <Row
      isDense
      leadingControl={
        <Touchable
          role="checkbox"
          aria-checked={checked}
          aria-label={getSubjectName(subject)}
          style={styles.checkbox}
          onPress={() => onToggle(item)}
        >
          <Icon
            name={checked ? "check-circle" : "checkbox-blank-circle-outline"}
            color={checked ? "primary" : "outline"}
            size="lg"
          />
        </Touchable>
      }
      leading={!isNarrow && <SubjectIcon subject={subject} size="sm" />}
      title={
        <Text
          variant="row"
          color={checked ? "secondaryText" : "text"}
          style={checked && styles.checkedTitle}
        >
          {title}
        </Text>
      }
      subtitle={
        caption !== "" && (
          <Text
            variant={isCaptionHighlighted ? "captionStrong" : "caption"}
            color={isCaptionHighlighted ? "primary" : "secondaryText"}
          >
            {caption}
          </Text>
        )
      }
      trailing={
        <View style={styles.trailing}>
          {isUnsent && (
            <View accessible aria-label={t("detail.unsent")}>
              <Icon
                name="cloud-upload-outline"
                size="sm"
                color="secondaryText"
              />
            </View>
          )}
          {trailing}
        </View>
      }
      accessibilityHint={t("item.title")}
      onPress={() => onEdit(item)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: SIZES.touchTarget,
    minHeight: SIZES.button,
    alignItems: "center",
    justifyContent: "center",
  },
  checkedTitle: { textDecorationLine: "line-through" },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
