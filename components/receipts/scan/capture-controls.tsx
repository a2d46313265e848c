import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { ScanSession } from "@/hooks/receipts/use-scan-session";
import { playImpactHaptic } from "@/libs/haptics";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  CAMERA_SIZES,
  MAX_FONT_SCALES,
  OPACITIES,
  RADII,
  SPACING,
} from "@/libs/theme/tokens";

import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { Touchable } from "../../ui/touchable";

/** `caption` is visual only, because the button has its own accessibility label. */
function SideControl({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.sideControl}>
      {children}
      <View aria-hidden style={styles.caption}>
        <Text variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

type CaptureControlsProps = {
  session: ScanSession;
  isCameraReady: boolean;
  onShutterPress: () => void;
};

export function CaptureControls({
  session,
  isCameraReady,
  onShutterPress,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation(["scan", "common"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const { isBusy, isFull } = session;
  const isLongReceipt = session.draftFilePaths !== null;
  const isShutterUnavailable = isFull || !isCameraReady;

  return (
    <View style={styles.controls}>
      <SideControl caption={t("captions.gallery")}>
        <IconButton
          size="large"
          icon="image-outline"
          label={t("gallery")}
          isDisabled={isBusy || isFull}
          onPress={session.pickPhotos}
        />
      </SideControl>
      <Touchable
        aria-label={t("takePhoto")}
        aria-busy={isBusy}
        disabled={isBusy || isShutterUnavailable}
        style={[styles.shutterRing, isShutterUnavailable && styles.unavailable]}
        onPress={() => {
          playImpactHaptic();
          onShutterPress();
        }}
      >
        <View style={styles.shutter}>
          {isBusy && (
            <ActivityIndicator aria-hidden color={colors.background} />
          )}
        </View>
      </Touchable>
      {session.isExtension ? (
        <View style={styles.sideControl} />
      ) : (
        <SideControl
          caption={t(isLongReceipt ? "common:cancel" : "captions.longReceipt")}
        >
          <IconButton
            size="large"
            icon={isLongReceipt ? "close" : "image-plus-outline"}
            label={t(isLongReceipt ? "long.stop" : "long.start")}
            isDisabled={isBusy}
            onPress={session.toggleLongReceipt}
          />
        </SideControl>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
  },
  sideControl: { flex: 1, alignItems: "center", gap: SPACING.xs },
  caption: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.scrim,
  },
  shutterRing: {
    width: CAMERA_SIZES.shutter,
    height: CAMERA_SIZES.shutter,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: CAMERA_SIZES.stroke,
    borderColor: colors.onAccent,
  },
  shutter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: colors.onAccent,
  },
  unavailable: { opacity: OPACITIES.disabled },
}));
