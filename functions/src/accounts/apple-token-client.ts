import { AppError } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";
import * as logger from "firebase-functions/logger";
import { importPKCS8, SignJWT } from "jose";
import { z } from "zod";
import type { AppleTokenClient } from "../core/service-types/accounts";

type AppleClientOptions = {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
};

const REQUEST_TIMEOUT_MS = milliseconds({ seconds: 10 });
const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret({
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleClientOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience("https://appleid.apple.com")
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(privateKey, "ES256"));
}

export function createAppleTokenClient(
  options: AppleClientOptions,
): AppleTokenClient {
  async function postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(options.baseUrl + path, {
      method: "POST",
      body: new URLSearchParams({
        client_id: options.clientId,
        client_secret: await createClientSecret(options),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status >= 500 || response.status === 429)
      throw new Error(
        `Apple answered POST ${path} with status ${response.status}`,
      );
    return response;
  }

  return {
    async exchangeCode(authorizationCode) {
      const response = await postForm("/auth/token", {
        grant_type: "authorization_code",
        code: authorizationCode,
      });
      if (!response.ok)
        throw new AppError(
          "providerFailed",
          `Apple refused authorizationCode with status ${response.status}`,
        );
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeToken(refreshToken) {
      const { ok, status } = await postForm("/auth/revoke", {
        token: refreshToken,
        token_type_hint: "refresh_token",
      });
      // Another attempt would be refused too, and must not block the deletion of the account.
      if (!ok) logger.error("Apple refused a token revocation", { status });
    },
  };
}
