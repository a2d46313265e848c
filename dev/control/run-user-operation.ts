import type { FunctionServices } from "@notinha/functions/core/services";
import { runOperation } from "@notinha/functions/dispatch-operation";

/** Runs an operation through the dispatcher, as a shopper who has just signed in. */
export function runUserOperation(
  services: FunctionServices,
  { userId, name, input }: { userId: string; name: string; input: unknown },
): Promise<unknown> {
  const identity = { id: userId, isModerator: false, signedInAt: Date.now() };
  return runOperation(services, identity, { name, input });
}
