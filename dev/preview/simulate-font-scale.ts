import type { ReactNode, Ref } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from "react-native";

/** What `forwardRef` returns, which is how react-native-web defines its text components. */
type TextComponent = {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
};

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
}

/**
 * Scales text as a phone's text size setting does. react-native-web always reports a
 * `fontScale` of 1 and ignores `maxFontSizeMultiplier`, and has no option for either.
 */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
}
