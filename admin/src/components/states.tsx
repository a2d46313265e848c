import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage, MESSAGES } from "../messages/messages";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";

export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <div className="empty-state">
      <span className={`empty-state-icon ${icon}`}>
        <Icon name={icon} />
      </span>
      {title && <h2>{title}</h2>}
      <p className="secondary-text">{message}</p>
      {children}
    </div>
  );
}

export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return (
    error && (
      <p role="alert" className="banner error">
        {getErrorMessage(error)}
      </p>
    )
  );
}

type Remote<Data> = {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
};

/** Renders a skeleton, an error with a retry button, or the data. */
export function RemoteContent<Data>({
  remote,
  children,
}: {
  remote: Remote<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (remote.data)
    return (
      <>
        <ErrorBanner error={remote.error} />
        {children(remote.data)}
      </>
    );
  if (remote.error)
    return (
      <EmptyState icon="warning" message={getErrorMessage(remote.error)}>
        <Button isLoading={remote.isFetching} onClick={() => remote.refetch()}>
          {MESSAGES.retry}
        </Button>
      </EmptyState>
    );
  return (
    <div role="progressbar" aria-label={MESSAGES.loading} className="skeleton">
      <span />
      <span />
      <span />
    </div>
  );
}

export function LoadMoreButton({
  pages,
}: {
  pages: UseInfiniteQueryResult;
}): ReactNode {
  return (
    pages.hasNextPage && (
      <Button
        isLoading={pages.isFetchingNextPage}
        onClick={() => pages.fetchNextPage()}
      >
        {MESSAGES.loadMore}
      </Button>
    )
  );
}
