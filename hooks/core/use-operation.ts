import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from "@notinha/domain/operations";
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "./cache-keys";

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

/** Writes through an operation, then refetches the queries of `invalidatedOperations`. */
export function useOperationMutation<Name extends OperationName>(
  name: Name,
  invalidatedOperations: OperationName[] = [],
): UseMutationResult<OperationOutput<Name>, Error, OperationInput<Name>> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callOperation(firebase, name, input),
    onSuccess() {
      for (const operationName of invalidatedOperations) {
        void queryClient.invalidateQueries({
          queryKey: cacheKeys.operation(operationName),
        });
      }
    },
  });
}
