import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";

export function PriceErrorBanner({
  onRetry,
}: {
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  return (
    <Banner
      icon="alert-circle-outline"
      title={t("shopping.pricesFailedTitle")}
      message={t("shopping.pricesFailedMessage")}
      action={{ label: t("common:retry"), onPress: onRetry }}
    />
  );
}
