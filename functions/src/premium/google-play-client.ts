import { AppError } from "@notinha/domain/errors";
import { PLAN_PRODUCT_IDS } from "@notinha/domain/premium/plans";
import { milliseconds } from "date-fns";

import type { GetAccessToken } from "../core/google-access-token";
import {
  convertPlaySubscription,
  needsAcknowledgement,
  playSubscriptionSchema,
} from "./google-play-subscription";
import type { GooglePlayClient } from "../core/service-types/premium";

type GooglePlayOptions = {
  baseUrl: string;
  packageName: string;
  getAccessToken: GetAccessToken;
};

const REQUEST_TIMEOUT_MS = milliseconds({ seconds: 6 });

/** The token is malformed, belongs to another app, or expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The token becomes a path segment, so it must not be able to name another resource. */
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;

export function createGooglePlayClient({
  baseUrl,
  packageName,
  getAccessToken,
}: GooglePlayOptions): GooglePlayClient {
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function sendRequest(
    method: "GET" | "POST",
    path: string,
  ): Promise<Response> {
    return fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async getSubscription(purchaseToken, now) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken))
        throw new AppError("purchaseInvalid", "purchaseToken is malformed");
      const response = await sendRequest(
        "GET",
        `subscriptionsv2/tokens/${purchaseToken}`,
      );
      if (!response.ok) {
        const message = `Google Play returned status ${response.status}`;
        throw INVALID_TOKEN_STATUSES.includes(response.status)
          ? new AppError("purchaseInvalid", message)
          : new Error(message);
      }
      const subscription = playSubscriptionSchema.parse(await response.json());
      return {
        state: convertPlaySubscription(purchaseToken, subscription, now),
        needsAcknowledgement: needsAcknowledgement(subscription),
      };
    },

    async acknowledgeSubscription({ planId, purchaseKey }) {
      const { ok, status } = await sendRequest(
        "POST",
        `subscriptions/${PLAN_PRODUCT_IDS[planId]}/tokens/${purchaseKey}:acknowledge`,
      );
      if (!ok)
        throw new Error(
          `Google Play refused acknowledgement with status ${status}`,
        );
    },
  };
}
