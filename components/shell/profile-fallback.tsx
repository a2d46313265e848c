import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "@/hooks/accounts/use-sign-out";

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
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Screen
      variant="tab"
      title={t("appName")}
      footer={
        error && (
          <Button
            variant="text"
            label={t("signOut.action")}
            isLoading={isSigningOut}
            onPress={confirmSignOut}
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
