import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { useIsTextLarge } from "@/hooks/ui/use-is-text-large";
import type { ColorName } from "@/libs/theme/palette";
import { createStyleHook } from "@/libs/theme/theme";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

export type RowProps = Pick<
  PressableProps,
  "role" | "aria-checked" | "accessibilityLabel" | "accessibilityHint"
> & {
  /** A string gets the row's text style; an element is shown as it is. The same holds for `subtitle`. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle: a badge or a progress bar. */
  children?: ReactNode;
  /** Controls with their own action. They sit outside the pressable area, so that screen readers reach them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  isCompact?: boolean;
  /** Fits two lines into the height of a compact row, for a long checklist. */
  isDense?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Row({
  title,
  subtitle,
  titleColor = "text",
  leading,
  trailing,
  children,
  leadingControl,
  trailingControl,
  hasChevron = false,
  isCompact = false,
  isDense = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const contentStyle = [
    styles.content,
    isCompact && styles.compact,
    isDense && styles.dense,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {typeof title === "string" ? (
          <Text variant="row" color={titleColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === "string" ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {children ? <View style={styles.details}>{children}</View> : null}
        {trailing && isStacked ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {trailing && !isStacked ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="outline" />
        </View>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl ? (
        <View style={styles.leadingControl}>{leadingControl}</View>
      ) : null}
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {trailingControl ? (
        <View style={styles.trailingControl}>{trailingControl}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  compact: { minHeight: SIZES.button },
  dense: { minHeight: SIZES.button, paddingVertical: SPACING.xs },
  afterControl: { paddingLeft: SPACING.xxs },
  beforeControl: { paddingRight: SPACING.sm },
  pressed: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: SPACING.xxs },
  details: { marginTop: SPACING.xxs, gap: SPACING.xs },
  trailing: { maxWidth: "50%", alignItems: "flex-end", gap: SPACING.xxs },
  stackedTrailing: { alignItems: "flex-start", gap: SPACING.xxs },
  chevron: { marginHorizontal: -SPACING.xs },
  leadingControl: { paddingLeft: SPACING.xs },
  trailingControl: { paddingRight: SPACING.lg },
}));
