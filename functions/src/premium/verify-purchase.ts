import { AppError } from "@notinha/domain/errors";
import type { premiumOperations } from "@notinha/domain/premium/operations";
import {
  getSubscriptionStatus,
  type SubscriptionState,
} from "@notinha/domain/premium/subscription";
import { milliseconds } from "date-fns";

import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import type { FunctionServices } from "../core/services";
import { saveSubscription } from "./save-subscription";
import { syncPlaySubscription } from "./sync-play-subscription";

/** Protects the Play Developer API's quota, which all users share. */
const VERIFICATION_LIMIT: RateLimit = {
  name: "verifyPurchase",
  maxRequestCount: 60,
  windowMs: milliseconds({ hours: 1 }),
};

async function syncAppStoreSubscription(
  services: FunctionServices,
  signedTransaction: string,
  callerId: string,
): Promise<SubscriptionState | null> {
  if (!services.appStore)
    throw new AppError(
      "purchaseInvalid",
      "App Store purchases require the iOS settings",
    );
  const state = await services.appStore.verifyTransaction(signedTransaction);
  return saveSubscription(services, state, callerId);
}

export const verifyPurchase: OperationHandler<
  typeof premiumOperations.verifyPurchase
> = async (services, user, { platform, token }) => {
  await consumeRateLimit(services, VERIFICATION_LIMIT, user.id);
  const state =
    platform === "googlePlay"
      ? await syncPlaySubscription(services, token, user.id)
      : await syncAppStoreSubscription(services, token, user.id);
  if (!state)
    throw new AppError("unauthenticated", "The caller's account was deleted");
  return { status: getSubscriptionStatus(state, services.clock.getTime()) };
};
