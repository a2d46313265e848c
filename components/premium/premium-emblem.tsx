import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import { RADII, TILE_SIZES } from "@/libs/theme/tokens";

import { Icon } from "../ui/icon";

type PremiumEmblemProps = { size: "lg" | "xl"; isActive?: boolean };

/** A crown on a yellow disc. The crown is an outline unless `isActive`. */
export function PremiumEmblem({
  size,
  isActive = true,
}: PremiumEmblemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        { width: TILE_SIZES[size], height: TILE_SIZES[size] },
      ]}
    >
      <Icon
        name={isActive ? "crown" : "crown-outline"}
        size={size}
        color="onHighlight"
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: colors.highlight,
  },
}));
