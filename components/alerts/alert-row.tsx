import { type Alert, isConditionMet } from "@notinha/domain/alerts/alert";
import type { AreaPrice } from "@notinha/domain/prices/price";
import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAlertToggle } from "@/hooks/alerts/use-alerts";
import { useFormat } from "@/hooks/ui/use-format";
import { SPACING } from "@/libs/theme/tokens";

import { Badge, Tag } from "../ui/badge";
import { IconTile } from "../ui/icon-tile";
import { Price } from "../ui/price";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Switch } from "../ui/switch";
import { Text } from "../ui/text";

function BestPrice({
  price,
  unit,
}: {
  price: AreaPrice | null;
  unit: SaleUnit;
}): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatAge } = useFormat();
  return (
    <View style={styles.bestPrice}>
      {price && <Price cents={price.unitPriceCents} unit={unit} size="sm" />}
      <Text variant="caption" color="secondaryText">
        {price
          ? `${price.store.name} · ${formatAge(price.observedAt)}`
          : t("noPrice")}
      </Text>
    </View>
  );
}

type AlertRowProps = {
  alert: Alert;
  /** Null when the area has no current price, and undefined while it is unknown. */
  bestPrice: AreaPrice | null | undefined;
  onPress: () => void;
};

export function AlertRow({
  alert,
  bestPrice,
  onPress,
}: AlertRowProps): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatUnitPrice } = useFormat();
  const { isEnabled, setEnabled } = useAlertToggle(alert);
  const { target, condition } = alert;
  const isThresholdReached = bestPrice
    ? isConditionMet(condition, bestPrice.unitPriceCents, null)
    : false;

  function describeCondition(): string {
    if (target.type === "list") return t("anyItemDrop");
    if (condition.mode === "anyDrop") return t("anyDrop");
    return t("belowPrice", {
      price: formatUnitPrice(condition.thresholdPriceCents, target.unit),
    });
  }

  return (
    <Row
      leading={
        target.type === "product" ? (
          <ProductIcon category={target.category} />
        ) : (
          <IconTile icon="format-list-checks" accent="green" />
        )
      }
      title={target.name}
      subtitle={
        <View style={styles.badges}>
          <Badge
            tone={isEnabled ? "success" : "neutral"}
            icon={isEnabled ? "bell-ring" : "pause"}
            label={
              isEnabled
                ? describeCondition()
                : `${t("paused")} · ${describeCondition()}`
            }
          />
          {isThresholdReached && <Tag label={t("reached")} />}
        </View>
      }
      trailingControl={
        <Switch
          label={t("toggle", { name: target.name })}
          value={isEnabled}
          onValueChange={setEnabled}
        />
      }
      onPress={onPress}
    >
      {target.type === "product" && bestPrice !== undefined && (
        <BestPrice price={bestPrice} unit={target.unit} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    paddingTop: SPACING.xxs,
  },
  bestPrice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
});
