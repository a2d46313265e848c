import type { OperationContract } from "@notinha/domain/operation";
import {
  type OperationInput,
  type OperationName,
  type OperationOutput,
  operations,
} from "@notinha/domain/operations";
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "./cache-keys";
import { useInvalidateResources } from "./use-invalidate-resources";

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  "gcTime" | "placeholderData" | "staleTime"
>;

/** Reads through an operation. The result is cached on disk by name and input; a null `input` disables the query. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name> | null,
  options?: QueryOptions<OperationOutput<Name>>,
): UseQueryResult<OperationOutput<Name>> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: cacheKeys.operationCall(name, input),
    queryFn:
      input === null ? skipToken : () => callOperation(firebase, name, input),
    ...options,
  });
}

/** Writes through an operation, then refetches what its contract changes. It does so after a failure too, because a response can be lost. */
export function useOperationMutation<Name extends OperationName>(
  name: Name,
): UseMutationResult<OperationOutput<Name>, Error, OperationInput<Name>> {
  const { firebase } = useServices();
  const invalidateResources = useInvalidateResources();
  const { changes = [] }: OperationContract = operations[name];
  return useMutation({
    mutationFn: (input) => callOperation(firebase, name, input),
    onSettled: () => void invalidateResources(changes),
  });
}
