import { type ReactElement, type ReactNode, useState } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import {
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/hooks/ui/use-pull-to-refresh";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { SPACING, TYPOGRAPHY } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import { type HeaderProps, ScreenHeader } from "./screen-header";

export type ScreenFrameProps = HeaderProps & {
  /** Replaces the large title of a `stack` screen. */
  hero?: ReactNode;
  /** Stays under the header while the content scrolls: a search field or a segmented control. */
  toolbar?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
};

type ScrollArea = {
  largeTitle: ReactNode;
  footerHeight: number;
  scrollProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    contentInsetAdjustmentBehavior: "automatic" | "never";
    scrollEventThrottle: number;
    keyboardShouldPersistTaps: "handled";
    keyboardDismissMode: "interactive";
    nestedScrollEnabled: boolean;
    refreshControl: ReactElement<RefreshControlProps> | undefined;
    contentContainerStyle: ViewStyle;
  };
};

/** What `Screen` and `ListScreen` share: everything around the scrolling area. */
export function ScreenFrame({
  variant = "stack",
  title,
  hero,
  toolbar,
  footer,
  onRefresh,
  renderScrollArea,
  ...headerProps
}: ScreenFrameProps & {
  renderScrollArea: (area: ScrollArea) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const [isScrolledPastTitle, setIsScrolledPastTitle] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const pullToRefresh = usePullToRefresh(() => onRefresh?.());
  const { controls } = useServices();
  // iOS collapses a large title only above a scroll view that comes first in the screen.
  const hasLargeTitle =
    variant === "stack" && title !== undefined && !hero && !toolbar;
  // Pulling a sheet down closes it.
  const canRefresh = onRefresh !== undefined && variant !== "sheet";

  return (
    // A flattened view would hide the scroll view from the native header.
    <View collapsable={false} style={styles.screen}>
      <ScreenHeader
        variant={variant}
        title={hero && !isScrolledPastTitle ? undefined : title}
        hasLargeTitle={hasLargeTitle}
        isScrolled={isScrolledPastTitle}
        {...headerProps}
      />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {!hasLargeTitle && (
        <View
          style={[styles.divider, isScrolledPastTitle && styles.visibleDivider]}
        />
      )}
      {renderScrollArea({
        largeTitle: hasLargeTitle ? (
          <controls.LargeTitle title={title} />
        ) : (
          hero
        ),
        footerHeight: footer ? footerHeight : 0,
        scrollProps: {
          onScroll: ({ nativeEvent }) =>
            setIsScrolledPastTitle(
              nativeEvent.contentOffset.y > TYPOGRAPHY.title.lineHeight,
            ),
          contentInsetAdjustmentBehavior: hasLargeTitle ? "automatic" : "never",
          scrollEventThrottle: 32,
          keyboardShouldPersistTaps: "handled",
          // The numeric keypad of iOS has no key that closes it.
          keyboardDismissMode: "interactive",
          // Without this, a drag moves an Android sheet and not its content.
          nestedScrollEnabled: true,
          refreshControl: canRefresh ? (
            <RefreshControl
              tintColor={colors.secondaryText}
              colors={[colors.brand]}
              {...pullToRefresh}
            />
          ) : undefined,
          contentContainerStyle: {
            // An empty state is centred in the free space, except where the keyboard would cover it.
            flexGrow: isKeyboardVisible ? 0 : 1,
            paddingHorizontal: SPACING.gutter,
            paddingTop: SPACING.xs,
            // The automatic inset of iOS includes the home indicator.
            paddingBottom:
              SPACING.lg +
              (footer || (hasLargeTitle && Platform.OS === "ios")
                ? 0
                : bottomInset),
          },
        },
      })}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - SPACING.sm }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  divider: { height: StyleSheet.hairlineWidth },
  visibleDivider: { backgroundColor: colors.separator },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
