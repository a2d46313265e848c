import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useCameraPermission } from "@/hooks/receipts/use-camera-permission";
import { useErrorToast } from "@/hooks/ui/use-error-message";
import { SPACING } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import type { ButtonProps } from "../../ui/button";
import { ControlBar } from "../../ui/dark-surface";
import { EmptyState } from "../../ui/empty-state";

type CameraGateProps = {
  subject: "receipt" | "barcode";
  /** The top bar's content while the camera is not shown. */
  barContent: ReactNode;
  /** What the user can do without the camera. */
  alternativeAction?: ButtonProps;
  /** Shown under the explanation. */
  footer?: ReactNode;
  children: (onCameraError: () => void) => ReactNode;
};

/** Shows `children` once the camera may be used. Until then it explains why, and asks only on a tap. */
export function CameraGate({
  subject,
  barContent,
  alternativeAction,
  footer,
  children,
}: CameraGateProps): ReactNode {
  const { t } = useTranslation(["scan", "common"]);
  const { openSettings } = useServices();
  const showError = useErrorToast();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === undefined) return <ControlBar>{barContent}</ControlBar>;
  if (permission === "granted" && !hasFailed)
    return children(() => setHasFailed(true));

  const notices = {
    undetermined: {
      icon: subject === "receipt" ? "camera" : "barcode-scan",
      title: t(`permission.${subject}Title`),
      message: t(`permission.${subject}Message`),
      action: {
        label: t("permission.allow"),
        onPress: () => requestPermission().catch(showError),
      },
    },
    denied: {
      icon: "camera-off",
      title: t("permission.deniedTitle"),
      message: t(`permission.${subject}Denied`),
      action: {
        label: t("common:openSettings"),
        onPress: () => openSettings().catch(showError),
      },
    },
    failed: {
      icon: "alert",
      title: t("permission.failedTitle"),
      message: t("permission.failedMessage"),
      action: { label: t("common:retry"), onPress: () => setHasFailed(false) },
    },
  } as const;

  return (
    <>
      <ControlBar>{barContent}</ControlBar>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={subject === "receipt" ? "receipt" : "search"}
          secondaryAction={alternativeAction}
          {...notices[permission === "granted" ? "failed" : permission]}
        />
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
