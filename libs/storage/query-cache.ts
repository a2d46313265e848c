import { getErrorCode } from "@notinha/domain/errors";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type Query, QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { milliseconds } from "date-fns";

import type { StateDirectory } from "./state-file";

/** Cached results are not parsed, so raise this when an output or a subscribed document changes shape. */
const CACHE_VERSION = "2";
const STALE_TIME_MS = milliseconds({ minutes: 5 });
const CACHE_LIFETIME_MS = milliseconds({ days: 14 });

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always" makes an offline request fail with `offline` at once, where the default would wait silently.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && getErrorCode(error) === "internal",
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** `gcTime` restarts at every launch, so without the age limit the file would only grow. */
function isPersistedQuery({ state, gcTime }: Query): boolean {
  // A failed refetch keeps its last data, which is what an offline screen shows.
  return (
    state.data !== undefined &&
    gcTime >= CACHE_LIFETIME_MS &&
    Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS
  );
}

export function createPersistOptions({
  fileStorage,
  path,
}: StateDirectory): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: isPersistedQuery,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: `${path}/query-cache.json`,
      throttleTime: milliseconds({ seconds: 2 }),
      storage: {
        getItem: fileStorage.readText,
        setItem: fileStorage.writeText,
        removeItem: fileStorage.delete,
      },
    }),
  };
}
