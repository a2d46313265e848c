import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

export function AmountPill({ amount }: { amount: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="label" align="center">
        {amount}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    minWidth: SPACING.xxl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
}));
