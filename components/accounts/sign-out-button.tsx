import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "@/hooks/accounts/use-sign-out";

import { Button } from "../ui/button";

/** The way out of a screen that comes before the tabs. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation("accounts");
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="text"
      label={t("signOut.action")}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
