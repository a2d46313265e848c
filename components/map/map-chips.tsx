import { findBaseKind } from "@notinha/domain/products/describe-product";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ProductIcon } from "@/components/ui/product-icon";
import { useCommonSearches } from "@/hooks/prices/use-common-searches";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useUser } from "@/hooks/accounts/use-user";
import { SPACING } from "@/libs/theme/tokens";

type MapChipsProps = {
  showsSearches: boolean;
  onSelectKind: (kind: string) => void;
};

/** The radius, the city, and the staples, each of which filters the map by its kind. */
export function MapChips({
  showsSearches,
  onSelectKind,
}: MapChipsProps): ReactNode {
  const { t } = useTranslation("map");
  const router = useRouter();
  const { radius } = usePriceLabels();
  const commonSearches = useCommonSearches();
  const { homeCity, lastLocation } = useUser();
  const city = lastLocation || !homeCity ? t("nearMe") : homeCity.name;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        variant="glass"
        icon="map-marker-radius"
        label={radius}
        accessibilityLabel={t("radiusLabel", { radius })}
        onPress={() => router.push("/radius")}
      />
      <Chip
        variant="glass"
        icon={lastLocation ? "near-me" : "home-city"}
        label={city}
        accessibilityLabel={t("cityLabel", { city })}
        onPress={() => router.push("/city")}
      />
      {showsSearches &&
        commonSearches.map(({ query, label }) => (
          <Chip
            key={query}
            variant="glass"
            leading={<ProductIcon name={query} category="other" size="sm" />}
            label={label}
            accessibilityLabel={t("searchLabel", { label })}
            onPress={() => onSelectKind(findBaseKind(query)?.label ?? query)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A scroll view clips, so it reaches the screen's edges and leaves room for the chips' shadows.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.gutter,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
  },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
