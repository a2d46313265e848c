import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/core/use-is-online";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useFormat } from "@/hooks/ui/use-format";

import { Banner } from "./banner";
import { ErrorState } from "./error-state";
import { SkeletonRows } from "./skeleton";

/** Shows that the data is a cached copy, and its age. Renders nothing while the data is current. */
export function CachedDataBanner({
  remote,
}: {
  remote: RemoteData<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isOnline = useIsOnline();
  if (remote.data === undefined || (isOnline && !remote.error)) return null;
  return (
    <Banner
      icon={isOnline ? "alert-circle-outline" : "cloud-off-outline"}
      title={t(isOnline ? "cachedData.failed" : "cachedData.offline")}
      message={
        remote.dataUpdatedAt
          ? t("cachedData.savedAt", {
              time: formatTimestamp(remote.dataUpdatedAt),
            })
          : t("cachedData.saved")
      }
      action={
        isOnline ? { label: t("retry"), onPress: remote.refetch } : undefined
      }
    />
  );
}

type RemoteFallbackProps = {
  remote: RemoteData<unknown>;
  skeleton?: ReactNode;
};

/** Renders the error of data that has not loaded, or else its skeleton. */
export function RemoteFallback({
  remote,
  skeleton = <SkeletonRows />,
}: RemoteFallbackProps): ReactNode {
  return remote.error ? (
    <ErrorState error={remote.error} onRetry={remote.refetch} />
  ) : (
    skeleton
  );
}

type RemoteContentProps<Data> = {
  remote: RemoteData<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function RemoteContent<Data>({
  remote,
  skeleton,
  children,
}: RemoteContentProps<Data>): ReactNode {
  if (remote.data === undefined)
    return <RemoteFallback remote={remote} skeleton={skeleton} />;
  return (
    <>
      <CachedDataBanner remote={remote} />
      {children(remote.data)}
    </>
  );
}
