import type { MonthlySpending } from "@notinha/domain/spending/monthly-spending";
import { getSpendingTrend } from "@notinha/domain/spending/spending-trend";
import { upperFirst } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useSpending } from "@/hooks/spending/use-spending";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { CategorySpendingList } from "./category-spending-list";
import { MonthBars } from "./month-bars";
import { MonthOverviewCard } from "./month-overview-card";
import { Chip } from "../ui/chip";
import { EmptyState } from "../ui/empty-state";
import { RemoteContent } from "../ui/remote-content";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { Skeleton, SkeletonRows } from "../ui/skeleton";

function SpendingReport({ months }: { months: MonthlySpending[] }): ReactNode {
  const { t } = useTranslation(["spending", "receipts"]);
  const { formatDate } = useFormat();
  const openTab = useOpenTab();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const selected =
    months.find(({ month }) => month === chosenMonth) ?? months[0];

  if (!selected) {
    return (
      <EmptyState
        illustration="chart"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
        action={{
          label: t("receipts:scanReceipt"),
          icon: "line-scan",
          onPress: () => openTab("/scan"),
        }}
      />
    );
  }
  return (
    <>
      {months.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {months.map(({ month }) => (
            <Chip
              key={month}
              variant="surface"
              label={upperFirst(formatDate(month, "shortMonthYear"))}
              isSelected={month === selected.month}
              onPress={() => setChosenMonth(month)}
            />
          ))}
        </ScrollView>
      )}
      <MonthOverviewCard spending={selected} months={months} />
      <Section title={t("byMonth")}>
        <MonthBars
          totals={getSpendingTrend(months, selected.month)}
          selectedMonth={selected.month}
          onSelect={setChosenMonth}
        />
      </Section>
      <Section title={t("byCategory")} footnote={t("footnote")}>
        <CategorySpendingList categoryCents={selected.categoryCents} />
      </Section>
    </>
  );
}

export function SpendingScreen(): ReactNode {
  const { t } = useTranslation("spending");
  const spending = useSpending();
  const skeleton = (
    <>
      <Skeleton height={SIZES.illustration} radius="card" />
      <SkeletonRows />
    </>
  );
  return (
    <Screen title={t("title")} onRefresh={spending.refetch}>
      <RemoteContent remote={spending} skeleton={skeleton}>
        {({ months }) => <SpendingReport months={months} />}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
