import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  usePushPermission,
  useRequestPushPermission,
} from "@/hooks/notifications/use-push-registration";
import { useServices } from "@/services/services-context";

import { Banner } from "../ui/banner";

/** Renders nothing while this phone may show notifications. */
export function PushPermissionBanner(): ReactNode {
  const { t } = useTranslation("notifications");
  const { openSettings } = useServices();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();
  if (permission === undefined || permission === "granted") return null;
  return (
    <Banner
      icon="bell-off-outline"
      title={t("permission.title")}
      message={t("permission.message")}
      action={{
        label: t("permission.enable"),
        onPress: permission === "denied" ? openSettings : requestPushPermission,
      }}
    />
  );
}
