import { AppError } from "@notinha/domain/errors";
import type { premiumOperations } from "@notinha/domain/premium/operations";
import { getSubscriptionStatus } from "@notinha/domain/premium/subscription";
import { millisecondsInHour } from "date-fns/constants";

import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { saveSubscription } from "./save-subscription";
import { syncPlaySubscription } from "./sync-play-subscription";

/** Protects the Play Developer API's quota, which all users share. */
const VERIFICATION_LIMIT: RateLimit = {
  name: "verifyPurchase",
  maxRequestCount: 60,
  windowMs: millisecondsInHour,
};

export const verifyPurchase: OperationHandler<
  typeof premiumOperations.verifyPurchase
> = async (services, user, { platform, token }) => {
  await consumeRateLimit(services, VERIFICATION_LIMIT, user.id);
  const state =
    platform === "googlePlay"
      ? await syncPlaySubscription(services, token, user.id)
      : await saveSubscription(
          services,
          await services.appStore.verifyTransaction(token),
          user.id,
        );
  if (!state)
    throw new AppError("unauthenticated", "The caller's account was deleted");
  return { status: getSubscriptionStatus(state, services.clock.getTime()) };
};
