import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import {
  CAMERA_SIZES,
  MAX_FONT_SCALES,
  RADII,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";

const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;

/** Four corner marks that show where to hold the subject. */
export function FrameGuide({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

export function CameraHint({
  text,
  isPositive = false,
}: {
  text: string;
  isPositive?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.hint}>
      {isPositive && <Icon name="check-circle" size="sm" color="primary" />}
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.large}
        style={styles.hintText}
      >
        {text}
      </Text>
    </View>
  );
}

export function TorchButton({
  isOn,
  onToggle,
}: {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}): ReactNode {
  const { t } = useTranslation("scan");
  return (
    <IconButton
      icon="flash"
      color={isOn ? "highlight" : "text"}
      label={t(isOn ? "torchOff" : "torchOn")}
      onPress={() => onToggle(!isOn)}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { alignSelf: "center", pointerEvents: "none" },
  corner: {
    position: "absolute",
    width: CAMERA_SIZES.frameCorner,
    height: CAMERA_SIZES.frameCorner,
    borderColor: colors.highlight,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CAMERA_SIZES.stroke,
    borderLeftWidth: CAMERA_SIZES.stroke,
    borderTopLeftRadius: RADII.card,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CAMERA_SIZES.stroke,
    borderRightWidth: CAMERA_SIZES.stroke,
    borderTopRightRadius: RADII.card,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CAMERA_SIZES.stroke,
    borderLeftWidth: CAMERA_SIZES.stroke,
    borderBottomLeftRadius: RADII.card,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CAMERA_SIZES.stroke,
    borderRightWidth: CAMERA_SIZES.stroke,
    borderBottomRightRadius: RADII.card,
  },
  hint: {
    minHeight: SIZES.chip,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.large,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1 },
}));
