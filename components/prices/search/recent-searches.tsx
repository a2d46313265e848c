import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRecentSearches } from "@/hooks/prices/use-recent-searches";
import { SPACING } from "@/libs/theme/tokens";

export function RecentSearches({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) return null;
  return (
    <Section
      title={t("search.recent")}
      trailing={
        <Touchable
          aria-label={t("search.clearRecent")}
          hitSlop={SPACING.lg}
          onPress={clearRecentSearches}
        >
          <Text variant="label" color="primary">
            {t("common:clear")}
          </Text>
        </Touchable>
      }
    >
      <ChipRow>
        {recentSearches.map((text) => (
          <Chip
            key={text}
            variant="surface"
            icon="history"
            label={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
