import type { User } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";
import type {
  OperationAccess,
  OperationContract,
} from "@notinha/domain/operation";
import { type OperationName, operations } from "@notinha/domain/operations";
import { z } from "zod";

import { parseInput } from "./core/callable";
import { type Identity, requireCurrentSession } from "./core/identity";
import { findUser, requireSignedInUser } from "./core/users";
import type { FunctionServices } from "./core/services";
import { operationHandlers } from "./features";
import { requireModeratorRole } from "./moderation/role";
import { requirePremium } from "./premium/premium-status";

const requestSchema = z.object({
  name: z.enum(Object.keys(operations) as OperationName[]),
  input: z.unknown(),
});

/** `operationHandlers` checks each handler against its contract; a lookup by name cannot keep that pairing. */
type UntypedHandler = (
  services: FunctionServices,
  caller: unknown,
  input: unknown,
) => Promise<unknown>;

async function authorizeCaller(
  services: FunctionServices,
  identity: Identity,
  access: OperationAccess,
): Promise<Identity | User> {
  switch (access) {
    case "identity": {
      const user = await findUser(services.firestore, identity.id);
      if (user) requireCurrentSession(identity, user.sessionsValidFrom);
      return identity;
    }
    case "moderator":
      if (!identity.isModerator)
        throw new AppError("forbidden", "The ID token has no moderator claim");
      await requireModeratorRole(services.auth, identity);
      return identity;
    case "user":
      return requireSignedInUser(services.firestore, identity);
    case "premium": {
      const user = await requireSignedInUser(services.firestore, identity);
      await requirePremium(services, user.id);
      return user;
    }
  }
}

/** Authorises, validates and runs the operation that `request` names. */
export async function runOperation(
  services: FunctionServices,
  identity: Identity | null,
  request: unknown,
): Promise<unknown> {
  if (!identity)
    throw new AppError("unauthenticated", "The request has no ID token");
  const { name, input } = parseInput(requestSchema, request);
  const contract: OperationContract = operations[name];
  const caller = await authorizeCaller(services, identity, contract.access);
  const handler = operationHandlers[name] as UntypedHandler;
  return contract.output.parse(
    await handler(services, caller, parseInput(contract.input, input)),
  );
}
