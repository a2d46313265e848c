import { shiftMonth } from "@notinha/domain/calendar";
import {
  type MonthlySpending,
  sumCategories,
} from "@notinha/domain/spending/monthly-spending";
import { getMonthTotalCents } from "@notinha/domain/spending/spending-trend";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import { SPACING } from "@/libs/theme/tokens";

import { Card } from "../ui/card";
import { Price } from "../ui/price";
import { Text } from "../ui/text";

function Statistic({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="headline" color="onBrand">
        {value}
      </Text>
    </View>
  );
}

export function MonthOverviewCard({
  spending,
  months,
}: {
  spending: MonthlySpending;
  months: MonthlySpending[];
}): ReactNode {
  const { t } = useTranslation("spending");
  const { formatDate, formatNumber, formatPrice } = useFormat();
  const totalCents = sumCategories(spending.categoryCents);
  const previousMonth = shiftMonth(spending.month, -1);
  const previousCents = getMonthTotalCents(months, previousMonth);
  const changeCents = totalCents - previousCents;

  return (
    <Card tone="brand" style={styles.card}>
      <View>
        <Text variant="label" color="onBrandSecondary">
          {t("spentIn", { month: formatDate(spending.month, "monthYear") })}
        </Text>
        <Price size="xl" color="onBrand" cents={totalCents} />
        {previousCents > 0 && changeCents !== 0 && (
          <Text variant="label" color="highlight">
            {t(changeCents > 0 ? "moreThan" : "lessThan", {
              amount: formatPrice(Math.abs(changeCents)),
              month: formatDate(previousMonth, "month"),
            })}
          </Text>
        )}
      </View>
      <View style={styles.statistics}>
        <Statistic
          label={t("receipts")}
          value={formatNumber(spending.receiptCount)}
        />
        <Statistic
          label={t("average")}
          value={formatPrice(totalCents / spending.receiptCount)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  statistics: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg },
  statistic: { flexGrow: 1 },
});
