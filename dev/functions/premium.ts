import { AppError } from "@notinha/domain/errors";
import {
  type SubscriptionState,
  subscriptionStateSchema,
} from "@notinha/domain/premium/subscription";
import type { PremiumServices } from "@notinha/functions/core/service-types/premium";

/** The billing fake's token is the subscription's state as unsigned JSON. */
async function parseFakeToken(token: string): Promise<SubscriptionState> {
  try {
    return subscriptionStateSchema.parse(JSON.parse(token));
  } catch (cause) {
    throw new AppError(
      "purchaseInvalid",
      "token is not from the billing fake",
      { cause },
    );
  }
}

export function createPremiumStandIns(): PremiumServices {
  return {
    appStore: {
      verifyTransaction: parseFakeToken,
      verifyNotification: parseFakeToken,
    },
    googlePlay: {
      getSubscription: async (token) => ({
        state: await parseFakeToken(token),
        needsAcknowledgement: false,
      }),
      acknowledgeSubscription: async () => {},
    },
  };
}
