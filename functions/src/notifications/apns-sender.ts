import { createPrivateKey } from "node:crypto";
import {
  type ClientHttp2Session,
  connect,
  type OutgoingHttpHeaders,
} from "node:http2";
import { text } from "node:stream/consumers";

import { milliseconds } from "date-fns";
import { noop } from "es-toolkit";
import { SignJWT } from "jose";

import type { Clock } from "../core/services";
import {
  PUSH_TIMEOUT_MS,
  type PushSender,
} from "../core/service-types/notifications";

type ApnsOptions = {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
  clock: Clock;
};

/** APNs rejects a provider token that is older than 60 minutes or is replaced within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = milliseconds({ minutes: 40 });

const UNREGISTERED_STATUS = 410;

function createProviderTokenCache({
  teamId,
  keyId,
  privateKey,
  clock,
}: ApnsOptions): () => Promise<string> {
  let cached: { token: Promise<string>; expiresAt: number } | null = null;
  return function getProviderToken() {
    const now = clock.getTime();
    if (!cached || cached.expiresAt <= now) {
      const token = new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(new Date(now))
        .sign(createPrivateKey(privateKey));
      cached = { token, expiresAt: now + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return cached.token;
  };
}

/** Apple treats a connection per push as an attack, but a function's idle connection is dropped without notice. */
const MAX_IDLE_MS = milliseconds({ minutes: 1 });

function createSessionCache({
  baseUrl,
  clock,
}: ApnsOptions): () => ClientHttp2Session {
  let session: ClientHttp2Session | null = null;
  let lastUsedAt = 0;
  return function getSession() {
    const now = clock.getTime();
    if (
      !session ||
      session.closed ||
      session.destroyed ||
      now - lastUsedAt > MAX_IDLE_MS
    ) {
      session?.destroy();
      // A session's error also reaches its open requests, which report it.
      session = connect(baseUrl).on("error", noop);
      session.unref();
    }
    lastUsedAt = now;
    return session;
  };
}

async function postHttp2(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<{ status: number | undefined; body: string }> {
  let status: number | undefined;
  const stream = session.request(
    { ...headers, ":method": "POST" },
    { signal: AbortSignal.timeout(PUSH_TIMEOUT_MS) },
  );
  stream.on("response", (responseHeaders) => {
    status = responseHeaders[":status"];
  });
  stream.end(body);
  try {
    const responseBody = await text(stream);
    return { status, body: responseBody };
  } catch (error) {
    // The next push must not wait on the same dead connection.
    session.close();
    throw error;
  }
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const getProviderToken = createProviderTokenCache(options);
  const getSession = createSessionCache(options);
  return {
    async send(token, { title, body, notificationId, link }) {
      const response = await postHttp2(
        getSession(),
        {
          ":path": `/3/device/${token}`,
          authorization: `bearer ${await getProviderToken()}`,
          "apns-topic": options.bundleId,
          "apns-push-type": "alert",
        },
        // expo-notifications reads a remote notification's data only from the top-level `body` key.
        JSON.stringify({
          aps: { alert: { title, body }, sound: "default" },
          body: { notificationId, link },
        }),
      );
      if (response.status === 200) return "sent";
      if (
        response.status === UNREGISTERED_STATUS ||
        response.body.includes('"BadDeviceToken"')
      )
        return "invalidToken";
      throw new Error(
        `APNs returned status ${response.status} ${response.body}`,
      );
    },
  };
}
