import type { OperationContract, Resource } from "@notinha/domain/operation";
import { type OperationName, operations } from "@notinha/domain/operations";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { cacheKeys } from "./cache-keys";

function listDependentOperations(resources: Resource[]): OperationName[] {
  return (Object.keys(operations) as OperationName[]).filter((name) => {
    const { dependsOn = [] }: OperationContract = operations[name];
    return dependsOn.some((resource) => resources.includes(resource));
  });
}

/** The returned function refetches the queries whose contracts depend on one of `resources`. */
export function useInvalidateResources(): (
  resources: Resource[],
) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async (resources) => {
      await Promise.all(
        listDependentOperations(resources).map((name) =>
          queryClient.invalidateQueries({
            queryKey: cacheKeys.operation(name),
          }),
        ),
      );
    },
    [queryClient],
  );
}
