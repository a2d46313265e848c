import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useEndSession } from "@/hooks/accounts/use-end-session";

import { Button } from "../ui/button";
import { ErrorState } from "../ui/error-state";
import { Screen } from "../ui/screen";
import { SkeletonRows } from "../ui/skeleton";

/** Shown until the profile has loaded for the first time on this phone. */
export function ProfileFallback({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation("accounts");
  const endSession = useEndSession();
  return (
    <Screen
      variant="tab"
      title={t("appName")}
      footer={
        error && (
          <Button
            variant="text"
            label={t("signOut.action")}
            onPress={endSession}
          />
        )
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
