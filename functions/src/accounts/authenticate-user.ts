import {
  authenticationContracts,
  type AuthenticationInput,
  type AuthenticationName,
  type AuthenticationOutput,
} from "@notinha/domain/accounts/authentication";
import { milliseconds } from "date-fns";
import type { CallableRequest } from "firebase-functions/https";
import { z } from "zod";

import { parseInput } from "../core/callable";
import { getClientAddress } from "../core/client-address";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import type { FunctionServices } from "../core/services";
import { sendCode, verifyCode } from "./code-sign-in";
import { finishPasskeySignIn, startPasskeySignIn } from "./passkey-sign-in";
import { isPasskeyConfigured } from "./relying-party";

type AuthenticationHandlers = {
  [Name in AuthenticationName]: (
    services: FunctionServices,
    input: AuthenticationInput<Name>,
  ) => Promise<AuthenticationOutput<Name>>;
};

const handlers: AuthenticationHandlers = {
  getSignInMethods: async (services) => ({
    phone: services.smsSender !== null,
    passkey: isPasskeyConfigured(services),
  }),
  sendCode,
  verifyCode,
  startPasskeySignIn,
  finishPasskeySignIn,
};

/** For the requests that store or send something. It is high, because mobile carriers put many phones behind one IP address. */
const CLIENT_LIMIT: RateLimit = {
  name: "signInClient",
  maxRequestCount: 100,
  windowMs: milliseconds({ hours: 1 }),
};
const CLIENT_LIMITED_REQUESTS: AuthenticationName[] = [
  "sendCode",
  "startPasskeySignIn",
];

const requestSchema = z.object({
  name: z.enum(Object.keys(authenticationContracts) as AuthenticationName[]),
  input: z.unknown(),
});

function runHandler<Name extends AuthenticationName>(
  services: FunctionServices,
  name: Name,
  input: unknown,
): Promise<AuthenticationOutput<Name>> {
  return handlers[name](
    services,
    parseInput(
      authenticationContracts[name].input,
      input,
    ) as AuthenticationInput<Name>,
  );
}

export async function runAuthentication(
  services: FunctionServices,
  clientAddress: string | null,
  request: unknown,
): Promise<unknown> {
  const { name, input } = parseInput(requestSchema, request);
  if (clientAddress && CLIENT_LIMITED_REQUESTS.includes(name))
    await consumeRateLimit(services, CLIENT_LIMIT, clientAddress);
  return authenticationContracts[name].output.parse(
    await runHandler(services, name, input),
  );
}

export function handleAuthenticationRequest(
  services: FunctionServices,
  { rawRequest, data }: CallableRequest<unknown>,
): Promise<unknown> {
  return runAuthentication(
    services,
    getClientAddress(rawRequest, services.loadBalancerAddresses),
    data,
  );
}
