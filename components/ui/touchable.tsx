import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { OPACITIES } from "@/libs/theme/tokens";

type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** An unstyled button whose opacity drops while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITIES.pressed },
      ]}
      {...props}
    />
  );
}
