import { getErrorCode } from "@notinha/domain/errors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useErrorMessage } from "@/hooks/ui/use-error-message";

/** The failure of one part of a screen, whose other parts stay usable. */
export function InlineError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === "offline";
  return (
    <Banner
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isOffline ? "errorState.offlineTitle" : "errorState.title")}
      message={
        isOffline ? t("errorState.offlineMessage") : getErrorMessage(error)
      }
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
