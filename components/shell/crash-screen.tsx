import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppProviders } from "./app-providers";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen variant="tab">
      <EmptyState
        illustration="error"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("retry"), icon: "refresh", onPress: retry }}
      />
    </Screen>
  );
}

/** Replaces the root layout after a render error, so it mounts its own providers. */
export function CrashBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}
