import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ProductIcon } from "@/components/ui/product-icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCommonSearches } from "@/hooks/prices/use-common-searches";
import { MAX_FONT_SCALES, SPACING } from "@/libs/theme/tokens";

export function CommonSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactNode {
  const commonSearches = useCommonSearches();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {commonSearches.map(({ query, label }) => (
        <Touchable
          key={query}
          style={styles.tile}
          onPress={() => onSelect(query)}
        >
          <ProductIcon name={query} category="other" size="lg" />
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  tiles: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  tile: { alignItems: "center", gap: SPACING.xs },
});
