import { getLevelGrade } from "@notinha/domain/map/level-grade";
import { useTranslation } from "react-i18next";

import { useFormat } from "../ui/use-format";

type LevelLabels = {
  /** "−6%" */
  formatLevel: (percent: number) => string;
  /** "6% below typical" */
  describeLevel: (percent: number) => string;
};

export function useLevelLabels(): LevelLabels {
  const { t } = useTranslation("map");
  const { formatChangeRate } = useFormat();
  return {
    formatLevel: (percent) => formatChangeRate(percent / 100),
    describeLevel: (percent) =>
      t(`levels.${getLevelGrade(percent)}`, { percent: Math.abs(percent) }),
  };
}
