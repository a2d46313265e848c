import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/libs/theme/tokens";

import { ScreenFrame, type ScreenFrameProps } from "./screen-frame";

type ScreenProps = ScreenFrameProps & { children: ReactNode };

/** A screen that scrolls as a whole. Its children are spaced evenly inside the gutters. */
export function Screen({ children, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollArea={({ largeTitle, footerHeight, scrollProps }) => (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={footerHeight + SPACING.xxl}
          contentContainerStyle={[
            scrollProps.contentContainerStyle,
            styles.content,
          ]}
        >
          {largeTitle}
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}

/** The content of a route in `(sheets)/`. */
export function Sheet(props: Omit<ScreenProps, "variant" | "hero">): ReactNode {
  return <Screen variant="sheet" {...props} />;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
