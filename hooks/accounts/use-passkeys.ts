import type { OperationOutput } from "@notinha/domain/operations";
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { useOperationMutation, useOperationQuery } from "../core/use-operation";

export function usePasskeys(): UseQueryResult<OperationOutput<"listPasskeys">> {
  return useOperationQuery("listPasskeys", {});
}

/** Resolves to false when the user cancels the system's prompt. */
export function useAddPasskey(): UseMutationResult<boolean, Error, void> {
  const { firebase, passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const attestation = await passkeys?.createCredential(
        await callOperation(firebase, "startPasskeyRegistration", {}),
      );
      if (!attestation) return false;
      await callOperation(firebase, "finishPasskeyRegistration", attestation);
      await queryClient.invalidateQueries({
        queryKey: cacheKeys.operation("listPasskeys"),
      });
      return true;
    },
  });
}

export function useRemovePasskey(): ReturnType<
  typeof useOperationMutation<"removePasskey">
> {
  return useOperationMutation("removePasskey", ["listPasskeys"]);
}
