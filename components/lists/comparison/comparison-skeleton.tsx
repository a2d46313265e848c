import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { SIZES, SPACING } from "@/libs/theme/tokens";

export function ComparisonSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={SIZES.illustration} radius="card" />
      <SkeletonRows rowCount={4} leadingShape="circle" />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
