import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";

const STROKE_WIDTH = 2;
const DOT_RADIUS = 3;

type SparklineProps = {
  /** Oldest first, evenly spaced. */
  values: number[];
  color: ColorName;
  width: number;
  height: number;
};

/** A line without axes. It is hidden from screen readers, so state its trend in text beside it. */
export function Sparkline({
  values,
  color,
  width,
  height,
}: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const lowest = Math.min(...values);
  const span = Math.max(...values) - lowest;
  const points = values.map((value, index) => ({
    x:
      DOT_RADIUS +
      (index / Math.max(values.length - 1, 1)) * (width - 2 * DOT_RADIUS),
    y:
      height -
      DOT_RADIUS -
      (span ? (value - lowest) / span : 0.5) * (height - 2 * DOT_RADIUS),
  }));
  const last = points.at(-1);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {last && (
          <Circle cx={last.x} cy={last.y} r={DOT_RADIUS} fill={colors[color]} />
        )}
      </Svg>
    </View>
  );
}
