import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import { OPACITIES, RADII, SIZES } from "@/libs/theme/tokens";

import { Glass } from "./glass";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `glass` floats in a header or over a map. `plain` sits inside a row or a field. */
  variant?: "glass" | "plain";
  size?: "regular" | "large";
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "glass",
  size = "regular",
  color = "text",
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const Background = variant === "glass" ? Glass : View;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <Background style={[styles.circle, size === "large" && styles.large]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </Background>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: SIZES.button, height: SIZES.button },
  disabled: { opacity: OPACITIES.disabled },
});
