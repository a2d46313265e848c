import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/libs/theme/theme";
import { SPACING } from "@/libs/theme/tokens";

import { RowGroup } from "./card";

const TOOTH_COUNT = 26;
const EDGE_PATH = `M0 0${"l1 1l1 -1".repeat(TOOTH_COUNT)}z`;

/** A `RowGroup` whose lower edge is torn like a receipt's. */
export function ReceiptCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <RowGroup style={styles.rows}>{children}</RowGroup>
      <Svg
        aria-hidden
        width="100%"
        height={SPACING.sm}
        viewBox={`0 0 ${TOOTH_COUNT * 2} 1`}
        preserveAspectRatio="none"
      >
        <Path d={EDGE_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
