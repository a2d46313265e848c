import assert from "node:assert";
import { randomUUID } from "node:crypto";

import type { OperationName } from "@notinha/domain/operations";
import { getAlertCollection } from "@notinha/functions/alerts/collections";
import { getObservationCollection } from "@notinha/functions/prices/collections";
import { uploadImage } from "@notinha/functions/receipts/uploads";
import type { Query } from "firebase-admin/firestore";

import { TEST_CITY } from "../../support/backend";
import { addProduct } from "../../support/catalog-factories";
import { createInviteLink } from "../../support/list-backend";
import {
  buildEdit,
  buildItem,
  buildProductSubject,
  LIST_ID,
} from "../../support/list-factories";
import { listNotifications } from "../../support/notification-factories";
import { TEST_AREA as area } from "../../support/price-factories";
import {
  addQueuedReceipt,
  createReview,
  getSmallestPhoto,
} from "../../support/receipt-factories";
import type { Role } from "../../support/roles";
import type { AccessFixture } from "./access-fixture";

/** "ok", or the code of the refusal. */
type Outcomes = Record<Role, string>;

type Row = [
  outcomes: Outcomes,
  createInput: (fixture: AccessFixture) => unknown,
];

function createOutcomes(
  signedInOutcome: string,
  exceptions: Partial<Outcomes> = {},
): Outcomes {
  const [otherUser, editor, moderator, owner] = Array(4).fill(signedInOutcome);
  return {
    signedOut: "unauthenticated",
    otherUser,
    editor,
    moderator,
    owner,
    ...exceptions,
  };
}

/** The operation serves public data or the caller's own, whatever ids the input names. */
const ANY_USER = createOutcomes("ok");
const OWNER = createOutcomes("notFound", { owner: "ok" });
const LIST_MEMBERS = createOutcomes("listUnavailable", {
  editor: "ok",
  owner: "ok",
});
const PREMIUM = createOutcomes("premiumRequired", {
  otherUser: "ok",
  owner: "ok",
});
const MODERATOR = createOutcomes("forbidden", { moderator: "ok" });

const noInput = () => ({});
const areaInput = () => ({ area });
const queryInput = () => ({ query: "arroz", area });
const productInput = ({ product }: AccessFixture) => ({
  productId: product.id,
  area,
});
const cartInput = ({ product }: AccessFixture) => ({
  items: [buildItem(product.id)],
  area,
});
const inviteInput = ({ backend, user }: AccessFixture) =>
  createInviteLink(backend, user);

async function getFirstId(query: Query<unknown>): Promise<string> {
  const [snapshot] = (await query.limit(1).get()).docs;
  assert(snapshot);
  return snapshot.id;
}

function getAlertId({ backend, user }: AccessFixture): Promise<string> {
  return getFirstId(
    getAlertCollection(backend.services.firestore).where(
      "userId",
      "==",
      user.id,
    ),
  );
}

function getObservationId({ backend, user }: AccessFixture): Promise<string> {
  return getFirstId(
    getObservationCollection(backend.services.firestore).where(
      "userId",
      "==",
      user.id,
    ),
  );
}

async function createSubmission({ backend, user }: AccessFixture) {
  const receiptId = randomUUID();
  return {
    receiptId,
    imagePaths: [
      await uploadImage(
        backend.services,
        user.id,
        receiptId,
        await getSmallestPhoto(),
      ),
    ],
  };
}

async function createMerge({ backend, product }: AccessFixture) {
  const source = await addProduct(backend.services, {
    canonicalName: "Arroz Agulh Vale 5 kg",
  });
  return {
    actionId: randomUUID(),
    sourceProductId: source.id,
    targetProductId: product.id,
  };
}

/** The rows share one fixture and run in this order, so `deleteAccount` is last. */
export const OPERATION_ROWS: Record<OperationName, Row> = {
  createProfile: [ANY_USER, () => ({ language: "pt" })],
  saveAppleAuthorization: [ANY_USER, () => ({ authorizationCode: "code" })],
  listPasskeys: [ANY_USER, noInput],
  startPasskeyRegistration: [ANY_USER, noInput],
  finishPasskeyRegistration: [
    createOutcomes("passkeyRejected"),
    () => ({
      id: "id",
      response: { clientDataJSON: "e30", attestationObject: "e30" },
    }),
  ],
  removePasskey: [ANY_USER, ({ passkeyId }) => ({ passkeyId })],

  submitReceipt: [
    createOutcomes("imageMissing", { owner: "ok" }),
    createSubmission,
  ],
  retryReceipt: [
    OWNER,
    ({ queuedReceiptId }) => ({ receiptId: queuedReceiptId }),
  ],
  discardReceipt: [
    ANY_USER,
    async ({ backend, user }) => ({
      receiptId: await addQueuedReceipt(backend, user),
    }),
  ],
  publishReceipt: [
    OWNER,
    ({ backend, readyReceiptId }) =>
      createReview(backend.services, readyReceiptId),
  ],
  changeReceiptStore: [
    OWNER,
    ({ publishedReceiptId, store }) => ({
      receiptId: publishedReceiptId,
      store: { type: "existing", storeId: store.id, pin: null },
    }),
  ],
  getReceiptSavings: [
    OWNER,
    ({ publishedReceiptId }) => ({
      receiptId: publishedReceiptId,
      radiusKm: 5,
    }),
  ],
  getSpending: [ANY_USER, noInput],

  listNearbyStores: [ANY_USER, () => area],
  searchStores: [ANY_USER, () => ({ query: "boa", area })],
  geocodeStore: [
    ANY_USER,
    () => ({
      name: null,
      address: "Rua das Araucárias, 500",
      cityId: TEST_CITY.id,
    }),
  ],
  searchProducts: [ANY_USER, queryInput],
  getProductPrices: [ANY_USER, productInput],
  getPriceHistory: [
    ANY_USER,
    (fixture) => ({ ...productInput(fixture), dayCount: 30 }),
  ],
  listCheaperEquivalents: [ANY_USER, productInput],
  listPriceDrops: [ANY_USER, areaInput],
  listStorePrices: [
    ANY_USER,
    ({ store }) => ({ storeId: store.id, query: "", cursor: null }),
  ],
  reportPrice: [
    ANY_USER,
    ({ lowerPrice }) => ({ ...lowerPrice, reason: "other" }),
  ],

  editList: [
    LIST_MEMBERS,
    () =>
      buildEdit({
        type: "writeItems",
        items: [buildItem("coffee")],
        removedItemIds: [],
      }),
  ],
  createInvite: [
    LIST_MEMBERS,
    () => ({ listId: LIST_ID, code: randomUUID(), email: null }),
  ],
  getInvite: [ANY_USER, inviteInput],
  acceptInvite: [
    createOutcomes("inviteExpired", { editor: "ok", owner: "ok" }),
    () => ({ listId: LIST_ID, code: "guessed-code" }),
  ],
  suggestListItems: [ANY_USER, queryInput],
  getLowestPrices: [
    ANY_USER,
    ({ product }) => ({ subjects: [buildProductSubject(product.id)], area }),
  ],
  compareStores: [
    PREMIUM,
    (fixture) => ({ ...cartInput(fixture), pageIndex: 0 }),
  ],
  getCartBreakdown: [
    PREMIUM,
    (fixture) => ({ ...cartInput(fixture), storeIds: [fixture.store.id] }),
  ],

  getBillingAccountToken: [ANY_USER, noInput],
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
  getAlertPrices: [ANY_USER, areaInput],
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

  countQueuedPrices: [MODERATOR, noInput],
  listQueuedPrices: [MODERATOR, () => ({ queue: "flagged", cursor: null })],
  getPriceContext: [
    MODERATOR,
    async (fixture) => ({ observationId: await getObservationId(fixture) }),
  ],
  setPriceHidden: [
    MODERATOR,
    async (fixture) => ({
      actionId: randomUUID(),
      observationId: await getObservationId(fixture),
      hidden: true,
    }),
  ],
  findCities: [MODERATOR, () => ({ query: "curitiba" })],
  findStores: [MODERATOR, () => ({ cityId: TEST_CITY.id, query: "" })],
  listNeighboringStores: [MODERATOR, ({ store }) => ({ storeId: store.id })],
  editStore: [
    MODERATOR,
    ({ store }) => ({
      actionId: randomUUID(),
      storeId: store.id,
      name: "Boa Vista",
      address: store.address,
      pin: null,
    }),
  ],
  findProducts: [MODERATOR, () => ({ query: "arroz" })],
  renameProduct: [
    MODERATOR,
    ({ product }) => ({
      actionId: randomUUID(),
      productId: product.id,
      name: "Arroz Vale 5 kg",
    }),
  ],
  mergeProducts: [MODERATOR, createMerge],
  listModerationActions: [MODERATOR, () => ({ cursor: null })],

  exportSection: [
    ANY_USER,
    () => ({ section: "priceObservations", cursor: null }),
  ],
  exportReceipts: [ANY_USER, () => ({ cursor: null })],
  deleteAccount: [ANY_USER, noInput],
};
