import {
  MIN_INFLATION_PRODUCT_COUNT,
  type PersonalInflation,
} from "@notinha/domain/purchases/personal-inflation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useInflation } from "@/hooks/purchases/use-inflation";
import { useFormat } from "@/hooks/ui/use-format";
import { SPACING, SPARKLINE_SIZES } from "@/libs/theme/tokens";

import { Banner } from "../ui/banner";
import { Card } from "../ui/card";
import { Sparkline } from "../ui/sparkline";
import { Text } from "../ui/text";

const DAYS_PER_MONTH = 30.4;

export function countInflationMonths({ dayCount }: PersonalInflation): number {
  return Math.round(dayCount / DAYS_PER_MONTH);
}

export function InflationCard(): ReactNode {
  const { t } = useTranslation("purchases");
  const { formatChangeRate } = useFormat();
  const inflation = useInflation();
  if (!inflation)
    return (
      <Banner
        icon="chart-line"
        title={t("inflation.pendingTitle")}
        message={t("inflation.pendingMessage", {
          productCount: MIN_INFLATION_PRODUCT_COUNT,
        })}
      />
    );
  return (
    <Card accessible tone="brand" style={styles.card}>
      <Text variant="label" color="onBrandSecondary">
        {t("inflation.title", { count: countInflationMonths(inflation) })}
      </Text>
      <View style={styles.figure}>
        <Text variant="display" color="onBrand">
          {formatChangeRate(inflation.rate, 1)}
        </Text>
        <Sparkline
          values={inflation.levels}
          color="highlight"
          {...SPARKLINE_SIZES.card}
        />
      </View>
      <Text variant="caption" color="onBrandSecondary">
        {t("inflation.basis", { productCount: inflation.productCount })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  figure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
