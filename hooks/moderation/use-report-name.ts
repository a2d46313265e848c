import type { NameSubject } from "@notinha/domain/moderation/names";
import type { OperationInput } from "@notinha/domain/operations";
import type { UseMutationResult } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { useOperationMutation } from "../core/use-operation";

export function useReportName(): UseMutationResult<
  object,
  Error,
  OperationInput<"reportName">
> {
  return useOperationMutation("reportName");
}

export function useOpenNameReport(): (
  subjectType: NameSubject["subjectType"],
  subjectId: string,
  name: string,
) => void {
  const router = useRouter();
  return (subjectType, subjectId, name) =>
    router.push({
      pathname: "/report-name",
      params: { subjectType, subjectId, name },
    });
}
