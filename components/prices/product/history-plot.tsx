import type { LocalDate } from "@notinha/domain/primitives";
import { partition } from "es-toolkit";
import { type ReactNode, useId } from "react";
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import type { ChartLayout, ChartPoint } from "@/libs/chart/chart-layout";
import { useTheme } from "@/libs/theme/theme";
import { OPACITIES, SIZES } from "@/libs/theme/tokens";

function getLinePath(segment: ChartPoint[]): string {
  return `M${segment.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

function getAreaPath(segment: ChartPoint[]): string {
  return `${getLinePath(segment)}V${SIZES.chart}H${segment[0]?.x}Z`;
}

type HistoryPlotProps = {
  layout: ChartLayout;
  width: number;
  selectedDate: LocalDate | null;
};

/** A line for each run of days and a dot for each lone day. The selected day, or else the last, has a marker. */
export function HistoryPlot({
  layout: { points, segments, ticks },
  width,
  selectedDate,
}: HistoryPlotProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [lines, loneDays] = partition(
    segments,
    (segment) => segment.length > 1,
  );
  const selectedPoint = points.find(({ date }) => date === selectedDate);
  const markedPoint = selectedPoint ?? points.at(-1);

  return (
    <Svg width={width} height={SIZES.chart}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={SIZES.chart}
        >
          <Stop
            offset={0}
            stopColor={colors.primary}
            stopOpacity={OPACITIES.chartFill}
          />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ticks.map(({ cents, y }) => (
        <Line
          key={cents}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.separator}
          strokeWidth={SIZES.border}
        />
      ))}
      <Path d={lines.map(getAreaPath).join("")} fill={`url(#${gradientId})`} />
      <Path
        d={lines.map(getLinePath).join("")}
        fill="none"
        stroke={colors.primary}
        strokeWidth={SIZES.thickBorder}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {loneDays.flat().map(({ date, x, y }) => (
        <Circle
          key={date}
          cx={x}
          cy={y}
          r={SIZES.chartDot / 2}
          fill={colors.primary}
        />
      ))}
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y1={0}
          y2={SIZES.chart}
          stroke={colors.outline}
          strokeWidth={SIZES.border}
        />
      )}
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={SIZES.chartDot}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={SIZES.thickBorder}
        />
      )}
    </Svg>
  );
}
