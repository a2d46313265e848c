import { X509Certificate } from "node:crypto";

import { AppError } from "@notinha/domain/errors";
import type { SubscriptionState } from "@notinha/domain/premium/subscription";
import { z } from "zod";

import { requirePlanId } from "./plan-id";
import type { AppStoreVerifier } from "../core/service-types/premium";

type AppStoreOptions = {
  bundleId: string;
  /** Apple Root CA - G3, in PEM format. */
  rootCertificate: string;
};

const transactionSchema = z.object({
  bundleId: z.string(),
  // App Review and TestFlight buy in the sandbox, against the production server.
  environment: z.enum(["Production", "Sandbox"]),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  signedDate: z.int(),
  purchaseDate: z.int(),
  expiresDate: z.int(),
  revocationDate: z.int().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: z.int().optional(),
});

const notificationSchema = z.object({
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

export function createAppStoreVerifier({
  bundleId,
  rootCertificate,
}: AppStoreOptions): AppStoreVerifier {
  const root = new X509Certificate(rootCertificate);

  async function verifyJws<Payload>(
    jws: string,
    schema: z.ZodType<Payload>,
  ): Promise<Payload> {
    // Loaded on first use, so that other operations' cold starts skip the certificate parser.
    const { verifyAppleJws } = await import("./apple-jws");
    return verifyAppleJws(jws, root, schema);
  }

  async function verifyTransaction(jws: string): Promise<SubscriptionState> {
    const transaction = await verifyJws(jws, transactionSchema);
    if (transaction.bundleId !== bundleId) {
      throw new AppError(
        "purchaseInvalid",
        `Expected bundleId ${bundleId}, received ${transaction.bundleId}`,
      );
    }
    return {
      platform: "appStore",
      purchaseKey: transaction.originalTransactionId,
      replacedPurchaseKey: null,
      accountToken: transaction.appAccountToken ?? null,
      planId: requirePlanId(transaction.productId),
      reportedAt: transaction.signedDate,
      purchasedAt: transaction.purchaseDate,
      paidUntil: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined,
      renewal: null,
      refreshAt: null,
    };
  }

  /** Every notification type carries the subscription's current state, so the type itself is not read. */
  async function verifyNotification(
    signedPayload: string,
  ): Promise<SubscriptionState | null> {
    const { data } = await verifyJws(signedPayload, notificationSchema);
    if (!data?.signedTransactionInfo) return null;
    const state = await verifyTransaction(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return state;
    const renewal = await verifyJws(data.signedRenewalInfo, renewalSchema);
    return {
      ...state,
      renewal: {
        willRenew: renewal.autoRenewStatus === 1,
        graceUntil: renewal.gracePeriodExpiresDate ?? null,
      },
    };
  }

  return { verifyTransaction, verifyNotification };
}
