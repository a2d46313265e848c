import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import type { ScanSession } from "@/hooks/scan/use-scan-session";
import { playImpactHaptic } from "@/libs/haptics";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { CAMERA_SIZES, OPACITIES, RADII, SPACING } from "@/libs/theme/tokens";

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
  const { t } = useTranslation("scan");
  const { colors } = useTheme();
  const styles = useStyles();
  const { isBusy, isFull } = session;
  const isLongReceipt = session.sectionUris !== null;
  const isShutterUnavailable = isFull || !isCameraReady;

  return (
    <View style={styles.controls}>
      <IconButton
        size="large"
        icon="image-outline"
        label={t("gallery")}
        isDisabled={isBusy || isFull}
        onPress={session.pickPhotos}
      />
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
      <IconButton
        size="large"
        icon={isLongReceipt ? "close" : "image-plus-outline"}
        label={t(isLongReceipt ? "long.stop" : "long.start")}
        isDisabled={isBusy}
        onPress={session.toggleLongReceipt}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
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
