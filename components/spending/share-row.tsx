import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BAR_CHART_SIZES } from "@/libs/theme/tokens";

import { Price } from "../ui/price";
import { ProgressBar } from "../ui/progress-bar";
import { Row, type RowProps } from "../ui/row";
import { Text } from "../ui/text";

type ShareRowProps = Pick<RowProps, "subtitle" | "leading" | "onPress"> & {
  title: string;
  cents: number;
  totalCents: number;
};

/** An amount, and its share of `totalCents` as a bar and a percentage. */
export function ShareRow({
  cents,
  totalCents,
  ...rowProps
}: ShareRowProps): ReactNode {
  const share = cents / Math.max(totalCents, 1);
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          <Price size="sm" cents={cents} />
          <Text variant="caption" color="secondaryText">
            {Math.max(Math.round(100 * share), 1)}%
          </Text>
        </>
      }
    >
      <ProgressBar progress={share} label={rowProps.title} style={styles.bar} />
    </Row>
  );
}

// A fixed width keeps the bars comparable beside amounts of different lengths.
const styles = StyleSheet.create({
  bar: { width: BAR_CHART_SIZES.shareBarWidth, maxWidth: "100%" },
});
