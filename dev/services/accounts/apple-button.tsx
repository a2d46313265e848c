import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { AppleButtonProps } from "@/services/accounts/types";

export function DrawnAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { t } = useTranslation("accounts");
  return (
    <Button
      variant="inverse"
      icon="apple"
      label={t("signIn.apple")}
      onPress={onPress}
    />
  );
}
