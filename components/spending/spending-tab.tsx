import type { MonthlySpending } from "@notinha/domain/spending/monthly-spending";
import { getSpendingTrend } from "@notinha/domain/spending/spending-trend";
import { upperFirst } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSpending } from "@/hooks/spending/use-spending";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SIZES } from "@/libs/theme/tokens";

import { CategorySpendingList } from "./category-spending-list";
import { MonthBars } from "./month-bars";
import { MonthOverviewCard } from "./month-overview-card";
import { Chip, ChipScroller } from "../ui/chip";
import { EmptyState } from "../ui/empty-state";
import { RemoteContent } from "../ui/remote-content";
import { Screen } from "../ui/screen";
import type { ScreenFrameProps } from "../ui/screen-frame";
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
        <ChipScroller>
          {months.map(({ month }) => (
            <Chip
              key={month}
              variant="surface"
              label={upperFirst(formatDate(month, "shortMonthYear"))}
              isSelected={month === selected.month}
              onPress={() => setChosenMonth(month)}
            />
          ))}
        </ChipScroller>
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

export function SpendingTab(frameProps: ScreenFrameProps): ReactNode {
  const spending = useSpending();
  const skeleton = (
    <>
      <Skeleton height={SIZES.illustration} radius="card" />
      <SkeletonRows />
    </>
  );
  return (
    <Screen {...frameProps} onRefresh={spending.refetch}>
      <RemoteContent remote={spending} skeleton={skeleton}>
        {({ months }) => <SpendingReport months={months} />}
      </RemoteContent>
    </Screen>
  );
}
