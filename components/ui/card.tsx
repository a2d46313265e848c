import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

type CardProps = ViewProps & { tone?: "surface" | "brand" | "attention" };

/** A padded card. For rows, use `RowGroup`. */
export function Card({
  tone = "surface",
  style,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...props} />;
}

/** Rows in one card, with a separator between each pair. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, styles.firstCell, styles.lastCell, style]}
      {...props}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

type GroupedCellProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One row's part of a `RowGroup`, for a virtualised list. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: GroupedCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
      {!isFirst && (
        <View style={[styles.separator, styles.overlaidSeparator]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADII.card,
    borderCurve: "continuous",
  },
  surface: { backgroundColor: colors.surface },
  brand: { backgroundColor: colors.brand },
  attention: {
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.warningAccent,
  },
  separator: {
    height: SIZES.border,
    marginLeft: SPACING.lg,
    backgroundColor: colors.separator,
  },
  // FlashList ignores a height change of 1 pt, so a recycled cell's separator must not add to its height.
  overlaidSeparator: { position: "absolute", top: 0, left: 0, right: 0 },
  cell: { backgroundColor: colors.surface, overflow: "hidden" },
  firstCell: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
