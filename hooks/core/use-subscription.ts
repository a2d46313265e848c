import { AppError } from "@notinha/domain/errors";
import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { REQUEST_TIMEOUT_MS } from "@/api/request";
import type { Observer, Subscription } from "@/api/subscriptions";

import { cacheKeys } from "./cache-keys";
import { useIsOnline } from "./use-is-online";

/** The fields that a screen needs from a query or a subscription. `data` is undefined until it has loaded. */
export type RemoteData<Data> = {
  data: Data | undefined;
  /** When `data` was last received. */
  dataUpdatedAt?: number;
  error: Error | null;
  refetch: () => unknown;
};

const OFFLINE_ERROR = new AppError("offline", "The device has no connection");

/** Keeps live Firestore data in the query cache, so that it is on screen at once and offline. */
export function useSubscription<Data>(
  name: string,
  parameters: readonly unknown[],
  subscription: Subscription<Data>,
): RemoteData<Data> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{
    attemptKey: string;
    error: Error;
  } | null>(null);
  const queryKey = cacheKeys.subscription(name, parameters);
  const attemptKey = hashKey([queryKey, attemptCount]);
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
  });

  const startListening = useEffectEvent(() => {
    const timer = setTimeout(
      () =>
        observer.onError(
          new AppError("timeout", `No snapshot in ${REQUEST_TIMEOUT_MS} ms`),
        ),
      REQUEST_TIMEOUT_MS,
    );
    const observer: Observer<Data> = {
      onData(snapshotData) {
        clearTimeout(timer);
        setFailure(null);
        queryClient.setQueryData<Data>(queryKey, snapshotData);
      },
      onError(error) {
        clearTimeout(timer);
        setFailure({ attemptKey, error });
      },
    };
    const unsubscribe = subscription(observer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  useEffect(() => startListening(), [attemptKey]);

  const listenerError =
    failure?.attemptKey === attemptKey ? failure.error : null;
  return {
    data,
    dataUpdatedAt,
    error: isOnline ? listenerError : OFFLINE_ERROR,
    refetch: () => setAttemptCount((count) => count + 1),
  };
}
