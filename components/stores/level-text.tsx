import {
  getLevelGrade,
  type LevelGrade,
} from "@notinha/domain/map/level-grade";
import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useLevelLabels } from "@/hooks/map/use-level-labels";
import type { ColorName } from "@/libs/theme/palette";

const GRADE_COLORS: Record<LevelGrade, ColorName> = {
  below: "primary",
  typical: "secondaryText",
  above: "error",
};

/** A price level as a signed percentage, which a screen reader says in words. */
export function LevelText({ percent }: { percent: number }): ReactNode {
  const { formatLevel, describeLevel } = useLevelLabels();
  return (
    <Text
      variant="headline"
      color={GRADE_COLORS[getLevelGrade(percent)]}
      aria-label={describeLevel(percent)}
    >
      {formatLevel(percent)}
    </Text>
  );
}
