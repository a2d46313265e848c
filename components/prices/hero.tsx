import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SPACING, TILE_SIZES, type TileSize } from "@/libs/theme/tokens";

type HeroProps = {
  renderIcon: (size: TileSize) => ReactNode;
  title: string;
  subtitle: string;
};

/** The heading of Product and Store. */
export function Hero({ renderIcon, title, subtitle }: HeroProps): ReactNode {
  const size = useIsLayoutNarrow() ? "lg" : "xl";
  return (
    <View style={styles.hero}>
      {renderIcon(size)}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== "" && (
          <Text variant="subhead" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

export function HeroSkeleton({
  radius,
}: {
  radius: "card" | "full";
}): ReactNode {
  return (
    <View style={styles.hero}>
      <Skeleton width={TILE_SIZES.xl} height={TILE_SIZES.xl} radius={radius} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="80%" height={SPACING.xl} />
        <Skeleton width="50%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xxs },
  skeletonTexts: { gap: SPACING.sm },
});
