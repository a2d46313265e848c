import { getAlertCollection } from "@notinha/functions/alerts/collections";

import { LIST_ID } from "@/test/support/list-factories";
import { listNotifications } from "@/test/support/notification-factories";
import { TEST_AREA as area } from "@/test/support/price-factories";

import type { AccessFixture } from "../access-fixture";
import {
  ANY_USER,
  createEmptyInput,
  createOutcomes,
  findUserDocumentId,
  type OperationRows,
  OWNER,
  PREMIUM,
} from "./row";

function getAlertId({ backend, user }: AccessFixture): Promise<string> {
  return findUserDocumentId(
    getAlertCollection(backend.services.firestore),
    user.id,
  );
}

export const PREMIUM_ROWS = {
  getBillingAccountToken: [ANY_USER, createEmptyInput],
  verifyPurchase: [
    createOutcomes("purchaseOfAnotherUser", { owner: "ok" }),
    ({ purchaseToken }) => ({ platform: "appStore", token: purchaseToken }),
  ],
  setProductAlert: [
    PREMIUM,
    ({ product }) => ({
      productId: product.id,
      condition: { mode: "anyDrop", thresholdPriceCents: null },
    }),
  ],
  setListAlert: [
    { ...PREMIUM, otherUser: "notFound" },
    () => ({ listId: LIST_ID }),
  ],
  setAlertActive: [
    OWNER,
    async (fixture) => ({ alertId: await getAlertId(fixture), active: false }),
  ],
  deleteAlert: [
    ANY_USER,
    async (fixture) => ({ alertId: await getAlertId(fixture) }),
  ],
  getAlertPrices: [ANY_USER, () => ({ area })],
  registerPushToken: [
    ANY_USER,
    () => ({ platform: "android", token: "another-token" }),
  ],
  unregisterPushToken: [ANY_USER, () => ({ token: "another-token" })],
  markNotificationsRead: [
    ANY_USER,
    async ({ backend, user }) => ({
      notificationIds: (await listNotifications(backend.services, user.id)).map(
        ({ id }) => id,
      ),
    }),
  ],
} satisfies OperationRows;
