import type { SubscriptionState } from "@notinha/domain/premium/subscription";

/** Both methods throw `purchaseInvalid` for a JWS that Apple did not sign for this app. */
export type AppStoreVerifier = {
  verifyTransaction: (signedTransaction: string) => Promise<SubscriptionState>;
  /** Returns null for a notification that is not about a subscription, such as `TEST`. */
  verifyNotification: (
    signedPayload: string,
  ) => Promise<SubscriptionState | null>;
};

export type GooglePlayClient = {
  /** Throws `purchaseInvalid` for a token that Google does not know for this app. */
  getSubscription: (
    purchaseToken: string,
    now: number,
  ) => Promise<{ state: SubscriptionState; needsAcknowledgement: boolean }>;
  acknowledgeSubscription: (state: SubscriptionState) => Promise<void>;
};

export type PremiumServices = {
  /** Null in a deployment for Android only. */
  appStore: AppStoreVerifier | null;
  googlePlay: GooglePlayClient;
};
