import type { OperationOutput } from "@notinha/domain/operations";
import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { useInvalidateResources } from "../core/use-invalidate-resources";
import { useOperationMutation, useOperationQuery } from "../core/use-operation";

export function usePasskeys(): UseQueryResult<OperationOutput<"listPasskeys">> {
  return useOperationQuery("listPasskeys", {});
}

/** Resolves to false when the user cancels the system's prompt. */
export function useAddPasskey(): UseMutationResult<boolean, Error, void> {
  const { firebase, passkeys } = useServices();
  const invalidateResources = useInvalidateResources();
  return useMutation({
    async mutationFn() {
      const attestation = await passkeys?.createCredential(
        await callOperation(firebase, "startPasskeyRegistration", {}),
      );
      if (!attestation) return false;
      await callOperation(firebase, "finishPasskeyRegistration", attestation);
      await invalidateResources(["passkeys"]);
      return true;
    },
  });
}

export function useRemovePasskey(): ReturnType<
  typeof useOperationMutation<"removePasskey">
> {
  return useOperationMutation("removePasskey");
}
