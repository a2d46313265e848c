import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { keepUnitsTogether } from "@/libs/format/keep-units-together";
import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  type TextVariant,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

/** At a higher scale, a title such as "Notificações" would break within the word at 320 pt. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_FONT_SCALES.fixed,
  title: MAX_FONT_SCALES.fixed,
  heading: MAX_FONT_SCALES.large,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALES.regular
      }
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    >
      {typeof children === "string" ? keepUnitsTogether(children) : children}
    </NativeText>
  );
}
