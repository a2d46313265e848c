import { getMonth } from "@notinha/domain/calendar";
import { sumBy } from "es-toolkit";
import { type Href, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useToday } from "@/hooks/core/use-today";
import { useInflation } from "@/hooks/purchases/use-inflation";
import { usePurchaseMonths } from "@/hooks/purchases/use-purchases";
import { useFormat } from "@/hooks/ui/use-format";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { countInflationMonths } from "../../purchases/inflation-card";
import { Card } from "../../ui/card";
import { Price } from "../../ui/price";
import { Text } from "../../ui/text";
import { Touchable } from "../../ui/touchable";

function Figure({
  label,
  href,
  children,
}: {
  label: string;
  href: Href;
  children: ReactNode;
}): ReactNode {
  const router = useRouter();
  return (
    <Touchable style={styles.figure} onPress={() => router.push(href)}>
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

/** What the user gained and gave. It waits for the purchases, so that it never shows a false zero. */
export function SummaryCard(): ReactNode {
  const { t } = useTranslation("accounts");
  const { formatChangeRate, formatDate, formatNumber } = useFormat();
  const months = usePurchaseMonths().data;
  const inflation = useInflation();
  const currentMonth = getMonth(useToday());
  if (!months) return null;
  const [latest] = months;
  const sharedPriceCount = sumBy(
    months.flatMap(({ receipts }) => receipts),
    ({ sharedLineCount }) => sharedLineCount,
  );

  return (
    <Card tone="brand">
      <Figure
        label={t("me.summary.spent", {
          month: formatDate(latest?.month ?? currentMonth, "monthYear"),
        })}
        href="/purchases?tab=spending"
      >
        <Price
          size="xl"
          color="onBrand"
          cents={sumBy(latest?.receipts ?? [], ({ totalCents }) => totalCents)}
        />
      </Figure>
      <View style={styles.figures}>
        <Figure
          label={
            inflation
              ? t("me.summary.inflation", {
                  count: countInflationMonths(inflation),
                })
              : t("me.summary.ownInflation")
          }
          href="/purchases"
        >
          <Text variant="headline" color="onBrand">
            {inflation
              ? formatChangeRate(inflation.rate, 1)
              : t("me.summary.notYet")}
          </Text>
        </Figure>
        <Figure label={t("me.summary.shared")} href="/receipts?tab=published">
          <Text variant="headline" color="onBrand">
            {formatNumber(sharedPriceCount)}
          </Text>
        </Figure>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  figure: { flexGrow: 1, minHeight: SIZES.touchTarget },
});
