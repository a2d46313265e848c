import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RemoteData } from "@/hooks/core/use-subscription";

import { NotFoundState } from "../ui/error-state";
import { RemoteFallback } from "../ui/remote-content";
import { Screen } from "../ui/screen";
import { SkeletonRows } from "../ui/skeleton";

/** The loading, error or not-found state of a screen that needs a receipt. */
export function ReceiptFallback({
  remote,
  variant,
}: {
  remote: RemoteData<unknown>;
  variant: "compact" | "sheet";
}): ReactNode {
  const { t } = useTranslation("receipts");
  const skeleton = (
    <>
      <SkeletonRows rowCount={2} leadingShape="circle" />
      <SkeletonRows rowCount={6} />
    </>
  );
  return (
    <Screen variant={variant} title={t("receipt")}>
      {remote.data === undefined ? (
        <RemoteFallback remote={remote} skeleton={skeleton} />
      ) : (
        <NotFoundState
          title={t("notFound.title")}
          message={t("notFound.message")}
        />
      )}
    </Screen>
  );
}
