import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

type ItemRowProps = {
  item: ListItem;
  /** Null without a current price nearby, and undefined while that is not known. */
  lowestPriceCents: number | null | undefined;
  hasPriceDropped: boolean;
  isUnsent: boolean;
  onToggle: (item: ListItem) => void;
  onEdit: (item: ListItem) => void;
};

function PriceCaption({
  item: { subject },
  lowestPriceCents,
  hasPriceDropped,
}: Pick<
  ItemRowProps,
  "item" | "lowestPriceCents" | "hasPriceDropped"
>): ReactNode {
  const { t } = useTranslation("lists");
  const { formatUnitPrice } = useFormat();

  function formatCaption(): string | null {
    if (subject.type === "freeText") return t("detail.noProduct");
    if (lowestPriceCents === undefined) return null;
    if (lowestPriceCents === null) return t("noPrice");
    const price = formatUnitPrice(lowestPriceCents, subject.unit);
    return t(hasPriceDropped ? "detail.droppedTo" : "fromPrice", { price });
  }

  const caption = formatCaption();
  return (
    caption !== null && (
      <Text
        variant={hasPriceDropped ? "captionStrong" : "caption"}
        color={hasPriceDropped ? "primary" : "secondaryText"}
      >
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
  const getSubjectName = useSubjectName();
  const isNarrow = useIsLayoutNarrow();
  const { subject, qty, checked } = item;
  const name = getSubjectName(subject);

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
      leading={!isNarrow && <ProductIcon category={subject.category} />}
      title={
        <Text
          variant="row"
          color={checked ? "secondaryText" : "text"}
          style={checked && styles.checkedName}
        >
          {name}
        </Text>
      }
      subtitle={!checked && <PriceCaption item={item} {...priceProps} />}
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
    >
      {subject.type === "anyBrand" && !checked && (
        <Badge label={t("anyBrand")} />
      )}
    </Row>
  );
}, isEqual);

const useStyles = createStyleHook((colors) => ({
  checkbox: {
    width: SIZES.touchTarget,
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
