import type { moderationOperations } from "@notinha/domain/moderation/operations";
import type {
  OperationInput,
  OperationOutput,
} from "@notinha/domain/operations";
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRef } from "react";

import { useBackend } from "./backend";
import { callFunction } from "./call-function";

type Name = keyof typeof moderationOperations;
type PagedName = "listQueuedPrices" | "findPrices" | "listModerationActions";
type ActionName =
  | "setPriceHidden"
  | "dismissName"
  | "editStore"
  | "renameProduct"
  | "mergeProducts";

/** A null `input` disables the query. */
export function useOperationQuery<QueryName extends Name>(
  name: QueryName,
  input: OperationInput<QueryName> | null,
): UseQueryResult<OperationOutput<QueryName>> {
  const backend = useBackend();
  return useQuery<OperationOutput<QueryName>>({
    queryKey: [name, input],
    queryFn: input
      ? () => callFunction(backend, "dispatchOperation", { name, input })
      : skipToken,
  });
}

export function usePagedQuery<QueryName extends PagedName>(
  name: QueryName,
  filter: Omit<OperationInput<QueryName>, "cursor">,
): UseInfiniteQueryResult<InfiniteData<OperationOutput<QueryName>>> {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey: [name, filter],
    queryFn: ({ pageParam }) =>
      callFunction<OperationOutput<QueryName>>(backend, "dispatchOperation", {
        name,
        input: { ...filter, cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: OperationOutput<PagedName>) => page.nextCursor,
  });
}

/** Runs a recorded action and refreshes the page's data. Retrying the same input reuses its `actionId`. */
export function useAction<MutationName extends ActionName>(
  name: MutationName,
  onSuccess: () => void,
): UseMutationResult<
  void,
  Error,
  Omit<OperationInput<MutationName>, "actionId">
> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const unconfirmedActionIds = useRef(new Map<string, string>());
  return useMutation({
    async mutationFn(input) {
      const inputKey = JSON.stringify(input);
      const actionId =
        unconfirmedActionIds.current.get(inputKey) ?? crypto.randomUUID();
      unconfirmedActionIds.current.set(inputKey, actionId);
      await callFunction(backend, "dispatchOperation", {
        name,
        input: { ...input, actionId },
      });
      unconfirmedActionIds.current.delete(inputKey);
      await queryClient.invalidateQueries();
    },
    onSuccess,
  });
}
