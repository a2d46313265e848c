import { addLocalDays } from "@notinha/domain/calendar";
import type {
  HistoryDayCount,
  HistoryPoint,
} from "@notinha/domain/prices/history";
import type { LocalDate } from "@notinha/domain/primitives";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/ui/use-format";
import { createChartLayout, findNearestPoint } from "@/libs/chart/chart-layout";
import { playSelectionHaptic } from "@/libs/haptics";
import {
  MAX_FONT_SCALES,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

import { HistoryPlot } from "./history-plot";

const LABEL_PROPS = {
  variant: "footnote",
  color: "secondaryText",
  maxFontSizeMultiplier: MAX_FONT_SCALES.fixed,
} as const;

type HistoryChartProps = {
  /** Oldest first, and not empty. */
  points: HistoryPoint[];
  firstDate: LocalDate;
  dayCount: HistoryDayCount;
  selectedDate: LocalDate | null;
  /** Called with the date under the finger, and with null when the finger lifts. */
  onSelectDate: (date: LocalDate | null) => void;
};

export function HistoryChart({
  points,
  firstDate,
  dayCount,
  selectedDate,
  onSelectDate,
}: HistoryChartProps): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const { formatAmount, formatDate, formatNumber, formatPrice } = useFormat();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      createChartLayout(points, {
        firstDate,
        dayCount,
        left: SPACING.xs,
        right: width - SPACING.sm,
        top: SPACING.sm,
        bottom: SIZES.chart - SPACING.md,
      }),
    [points, firstDate, dayCount, width],
  );
  const hasWholeTicks = layout.ticks.every(({ cents }) => cents % 100 === 0);
  const dateStyle = dayCount === 365 ? "medium" : "short";
  const amounts = points.map(({ medianCents }) => medianCents);
  const summary = t("history.summary", {
    period: t(`history.periods.days${dayCount}`),
    lowest: formatPrice(Math.min(...amounts)),
    highest: formatPrice(Math.max(...amounts)),
    latest: formatPrice(amounts.at(-1) ?? 0),
    date: formatDate(points.at(-1)?.date ?? firstDate, "long"),
  });

  function selectNearestDate({ nativeEvent }: GestureResponderEvent): void {
    const date =
      findNearestPoint(layout.points, nativeEvent.locationX)?.date ?? null;
    if (date === selectedDate) return;
    playSelectionHaptic();
    onSelectDate(date);
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestDate}
        onResponderMove={selectNearestDate}
        onResponderRelease={() => onSelectDate(null)}
        onResponderTerminate={() => onSelectDate(null)}
      >
        <HistoryPlot
          layout={layout}
          width={width}
          selectedDate={selectedDate}
        />
        <View style={styles.dates}>
          <Text {...LABEL_PROPS}>{formatDate(firstDate, dateStyle)}</Text>
          <Text {...LABEL_PROPS}>
            {formatDate(
              addLocalDays(firstDate, Math.floor(dayCount / 2)),
              dateStyle,
            )}
          </Text>
          <Text {...LABEL_PROPS}>{t("common:format.today")}</Text>
        </View>
      </View>
      <View style={styles.axis}>
        {layout.ticks.map(({ cents, y }) => (
          <Text
            key={cents}
            {...LABEL_PROPS}
            style={[
              styles.tick,
              { top: y - TYPOGRAPHY.footnote.lineHeight / 2 },
            ]}
          >
            {hasWholeTicks ? formatNumber(cents / 100) : formatAmount(cents)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  // `locationX` is relative to the touched view, so the children must not receive touches.
  plot: { flex: 1, pointerEvents: "box-only", userSelect: "none" },
  dates: { flexDirection: "row", justifyContent: "space-between" },
  axis: { width: SIZES.chartAxis },
  tick: { position: "absolute", right: 0 },
});
