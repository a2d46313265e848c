import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SignOutButton } from "../accounts/sign-out-button";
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
  return (
    <Screen
      variant="tab"
      title={t("appName")}
      footer={error && <SignOutButton />}
    >
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
