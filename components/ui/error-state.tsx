import { getErrorCode } from "@notinha/domain/errors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { EmptyState } from "./empty-state";

export function NotFoundState({
  title,
  message,
}: {
  title?: string;
  message?: string;
}): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      illustration="notFound"
      title={title ?? t("notFound.title")}
      message={message ?? t("notFound.message")}
      action={{ label: t("notFound.action"), onPress: goBack }}
    />
  );
}

/** Selects the offline, not-found or failure state by the code of `error`. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const code = getErrorCode(error);
  if (code === "notFound") return <NotFoundState />;
  const isOffline = code === "offline";
  return (
    <EmptyState
      illustration={isOffline ? "offline" : "error"}
      title={t(isOffline ? "errorState.offlineTitle" : "errorState.title")}
      message={
        isOffline ? t("errorState.offlineMessage") : getErrorMessage(error)
      }
      action={{ label: t("retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
