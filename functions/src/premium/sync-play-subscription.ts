import { getErrorCode } from "@notinha/domain/errors";
import type { SubscriptionState } from "@notinha/domain/premium/subscription";
import { milliseconds } from "date-fns";
import * as logger from "firebase-functions/logger";

import type { MaintenanceTask } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getSubscriptionCollection } from "./collections";
import { saveSubscription } from "./save-subscription";

/** At one run every five minutes, this serves about 28,000 daily refreshes. */
const REFRESH_BATCH_SIZE = 100;
const RETRY_DELAY_MS = milliseconds({ minutes: 15 });

/** Reads the subscription from Google, saves it, and acknowledges it once an account holds it. */
export async function syncPlaySubscription(
  services: FunctionServices,
  purchaseToken: string,
  callerId: string | null,
): Promise<SubscriptionState | null> {
  const { googlePlay, clock } = services;
  const { state, needsAcknowledgement } = await googlePlay.getSubscription(
    purchaseToken,
    clock.getTime(),
  );
  const saved = await saveSubscription(services, state, callerId);
  if (saved && needsAcknowledgement) {
    // The user has paid, so a failure is left to the refresh. Google allows three days.
    await googlePlay.acknowledgeSubscription(state).catch((error) => {
      logger.warn("Acknowledgement failed", { reason: String(error) });
    });
  }
  return saved;
}

/** Google reports renewals, lapses and refunds only through Pub/Sub, so they are polled instead. */
export const refreshPlaySubscriptions: MaintenanceTask = async (services) => {
  const now = services.clock.getTime();
  const due = await getSubscriptionCollection(services.firestore)
    .where("state.refreshAt", "<=", now)
    .orderBy("state.refreshAt")
    .limit(REFRESH_BATCH_SIZE)
    .get();

  await Promise.all(
    due.docs.map(async (snapshot) => {
      try {
        const { purchaseKey } = snapshot.data().state;
        await syncPlaySubscription(services, purchaseKey, null);
      } catch (error) {
        logger.warn("Subscription refresh failed", { reason: String(error) });
        const isTokenInvalid = getErrorCode(error) === "purchaseInvalid";
        await services.firestore.runTransaction(async (transaction) => {
          const stored = (await transaction.get(snapshot.ref)).data();
          const refreshAt = isTokenInvalid ? null : now + RETRY_DELAY_MS;
          if (stored)
            transaction.set(snapshot.ref, {
              ...stored,
              state: { ...stored.state, refreshAt },
            });
        });
      }
    }),
  );
};
