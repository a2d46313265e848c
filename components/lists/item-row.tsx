import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { Icon } from "../ui/icon";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type ItemRowProps = {
  item: ListItem;
  /** Null without a current price nearby, and undefined while that is not known. */
  lowestPriceCents: number | null | undefined;
  hasPriceDropped: boolean;
  isUnsent: boolean;
  onToggle: (item: ListItem) => void;
  onEdit: (item: ListItem) => void;
};

function ItemCaption({
  item: { subject },
  lowestPriceCents,
  hasPriceDropped,
}: Pick<
  ItemRowProps,
  "item" | "lowestPriceCents" | "hasPriceDropped"
>): ReactNode {
  const { t } = useTranslation("lists");
  const { formatUnitPrice } = useFormat();
  const price =
    lowestPriceCents && formatUnitPrice(lowestPriceCents, subject.unit);

  if (price && hasPriceDropped)
    return (
      <Text variant="captionStrong" color="primary">
        {t("detail.droppedTo", { price })}
      </Text>
    );
  const caption = joinDetails(
    subject.type === "freeText" && t("detail.chooseProduct"),
    subject.type === "anyBrand" && t("anyBrand"),
    price ? t("fromPrice", { price }) : null,
    lowestPriceCents === null && t("noPrice"),
  );
  return (
    caption !== "" && (
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    )
  );
}

/** Props are compared by value, because every snapshot creates new item objects. */
export const ItemRow = memo(function ItemRow({
  item,
  isUnsent,
  onToggle,
  onEdit,
  ...priceProps
}: ItemRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const styles = useStyles();
  const { formatQuantity } = useFormat();
  const { subject, qty, checked } = item;
  const name = useSubjectName()(subject);

  return (
    <Row
      leadingControl={
        <Touchable
          role="checkbox"
          aria-checked={checked}
          aria-label={name}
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
      leading={<ProductIcon category={subject.category} />}
      title={
        <Text
          variant="row"
          color={checked ? "secondaryText" : "text"}
          style={checked && styles.checkedName}
        >
          {name}
        </Text>
      }
      subtitle={!checked && <ItemCaption item={item} {...priceProps} />}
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
          <View style={styles.quantity}>
            <Text variant="label" align="center">
              {formatQuantity(qty, subject.unit)}
            </Text>
          </View>
        </View>
      }
      accessibilityHint={t("item.title")}
      onPress={() => onEdit(item)}
    />
  );
}, isEqual);

const useStyles = createStyleHook((colors) => ({
  checkbox: {
    width: SIZES.touchTarget + SPACING.xs,
    minHeight: SIZES.row,
    alignItems: "center",
    justifyContent: "center",
  },
  checkedName: { textDecorationLine: "line-through" },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  quantity: {
    minWidth: SPACING.xxl,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.fill,
  },
}));
