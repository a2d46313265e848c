import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/libs/theme/tokens";

/** A row of a `ReceiptCard` whose children sit at both ends, and wrap when they do not fit. */
export function CardStrip({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.strip}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZES.button,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
