import type { OperationName } from "@notinha/domain/operations";

export const cacheKeys = {
  operation: (name: OperationName) => ["operation", name] as const,
  operationCall: (name: OperationName, input: unknown) =>
    ["operation", name, input] as const,
  operationPages: (name: OperationName, input: unknown) =>
    ["operation", name, "pages", input] as const,
  subscription: (name: string, parameters: readonly unknown[]) =>
    ["subscription", name, ...parameters] as const,
};
