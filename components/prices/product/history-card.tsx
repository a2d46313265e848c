import { addLocalDays } from "@notinha/domain/calendar";
import {
  HISTORY_DAY_COUNTS,
  type HistoryDayCount,
  type HistoryPoint,
} from "@notinha/domain/prices/history";
import type { Trend } from "@notinha/domain/prices/trend";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InlineError } from "@/components/prices/inline-error";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useToday } from "@/hooks/core/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { SIZES, SPACING, TYPOGRAPHY } from "@/libs/theme/tokens";

import { HistoryChart } from "./history-chart";

/** The plot and its row of dates. Every state has this height, so that changing the period moves nothing. */
const BODY_HEIGHT = SIZES.chart + TYPOGRAPHY.footnote.lineHeight;

const DAYS_IN_MONTH = 30;

function TrendBadge({ percent, dayCount }: Trend): ReactNode {
  const { t } = useTranslation("prices");
  const period =
    dayCount < 2 * DAYS_IN_MONTH
      ? t("history.spanDays", { count: dayCount })
      : t("history.spanMonths", {
          count: Math.round(dayCount / DAYS_IN_MONTH),
        });
  if (percent === 0)
    return (
      <Badge
        tone="neutral"
        icon="trending-neutral"
        label={t("history.stable", { period })}
      />
    );
  const isDrop = percent < 0;
  const values = { percent: Math.abs(percent), period };
  return (
    <View
      accessible
      aria-label={t(isDrop ? "history.fell" : "history.rose", values)}
    >
      <Badge
        tone={isDrop ? "success" : "warning"}
        icon={isDrop ? "trending-down" : "trending-up"}
        label={t("history.change", values)}
      />
    </View>
  );
}

type HistoryCardProps = {
  history: RemoteData<{ points: HistoryPoint[]; trend: Trend | null }>;
  dayCount: HistoryDayCount;
  onDayCountChange: (dayCount: HistoryDayCount) => void;
};

export function HistoryCard({
  history,
  dayCount,
  onDayCountChange,
}: HistoryCardProps): ReactNode {
  const { t } = useTranslation("prices");
  const { formatDate, formatPrice } = useFormat();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const firstDate = addLocalDays(today, 1 - dayCount);
  const points =
    history.data?.points.filter(
      ({ date }) => date >= firstDate && date <= today,
    ) ?? [];
  const selectedPoint = points.find(({ date }) => date === selectedDate);

  function renderBody(): ReactNode {
    if (points.length > 0)
      return (
        <HistoryChart
          points={points}
          firstDate={firstDate}
          dayCount={dayCount}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      );
    if (history.data) {
      return (
        <View style={styles.empty}>
          <Icon name="chart-timeline-variant" size="lg" color="outline" />
          <Text variant="caption" color="secondaryText">
            {t("history.empty")}
          </Text>
        </View>
      );
    }
    return history.error ? (
      <InlineError error={history.error} onRetry={history.refetch} />
    ) : (
      <Skeleton height={BODY_HEIGHT} radius="input" />
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {selectedPoint
            ? formatPrice(selectedPoint.medianCents)
            : t("history.title")}
        </Text>
        {selectedPoint ? (
          <Text variant="caption" color="secondaryText">
            {t("history.point", {
              date: formatDate(selectedPoint.date),
              count: selectedPoint.storeCount,
            })}
          </Text>
        ) : (
          history.data?.trend && <TrendBadge {...history.data.trend} />
        )}
      </View>
      <View style={styles.body}>{renderBody()}</View>
      <SegmentedControl
        options={HISTORY_DAY_COUNTS.map((value) => ({
          value,
          label: t(`history.periods.days${value}`),
        }))}
        value={dayCount}
        onValueChange={onDayCountChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  body: { minHeight: BODY_HEIGHT, justifyContent: "center" },
  empty: { alignItems: "center", gap: SPACING.xs },
});
