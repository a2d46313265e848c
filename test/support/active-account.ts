import { getProductNameProposalCollection } from "@notinha/functions/products/collections";
import assert from "node:assert";
import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { getAppleTokenCollection } from "@notinha/functions/accounts/collections";
import { uploadImage } from "@notinha/functions/receipts/uploads";

import { addPasskey } from "./account-backend";
import { TEST_CITY, TEST_DATE, TEST_TIME, type TestBackend } from "./backend";
import { addProduct } from "./catalog-factories";
import { addListMember, createInviteLink } from "./list-backend";
import {
  buildCreateEdit,
  buildEdit,
  buildItem,
  LIST_ID,
} from "./list-factories";
import { addPrice, processPendingJobs } from "./price-factories";
import { buildLineReading } from "./reading-factories";
import {
  addQueuedReceipt,
  addReadReceipt,
  buildReading,
  createReview,
  getSmallestPhoto,
} from "./receipt-factories";

const CONTACT = {
  displayName: "Zuleica Ventura",
  phoneNumber: "+5541999887766",
};
const PUSH_TOKEN = "push-token-of-the-user";
export const JOINED_LIST_ID = "joined-list";

async function addCredentials(
  backend: TestBackend,
  user: User,
): Promise<string> {
  await backend.services.auth.updateUser(user.id, CONTACT);
  await backend.callOperation(user, "registerPushToken", {
    platform: "android",
    token: PUSH_TOKEN,
  });
  await getAppleTokenCollection(backend.services.firestore)
    .doc(user.id)
    .set({ userId: user.id, refreshToken: "apple-token" });

  await addPasskey(backend, user);
  const {
    passkeys: [passkey],
  } = await backend.callOperation(user, "listPasskeys", {});
  assert(passkey);
  return passkey.id;
}

async function addSubscription(
  backend: TestBackend,
  user: User,
): Promise<string> {
  const { accountToken } = await backend.callOperation(
    user,
    "getBillingAccountToken",
    {},
  );
  const token = JSON.stringify({
    platform: "appStore",
    purchaseKey: randomUUID(),
    replacedPurchaseKey: null,
    accountToken,
    planId: "annual",
    reportedAt: TEST_TIME,
    purchasedAt: TEST_TIME,
    paidUntil: Date.parse("2028-03-20"),
    isRevoked: false,
    renewal: { willRenew: true, graceUntil: null },
    refreshAt: null,
  });
  await backend.callOperation(user, "verifyPurchase", {
    platform: "appStore",
    token,
  });
  return token;
}

/** Publishes a receipt that creates a store with a pin and a typed name, confirms a product and keeps one line private. */
async function publishReceipt(
  backend: TestBackend,
  user: User,
  productId: string,
) {
  const receiptId = await addReadReceipt(backend, user);
  const review = await createReview(
    backend.services,
    receiptId,
    (_line, index) => (index === 0 ? { productId } : { shared: false }),
  );
  assert(review.store.type === "new");
  const pin = { lat: TEST_CITY.lat + 0.01, lng: TEST_CITY.lng };
  const { store } = await backend.callOperation(user, "publishReceipt", {
    ...review,
    store: { ...review.store, name: "Mercado do Bairro", pin },
  });
  await processPendingJobs(backend.services);
  assert(store);
  return { receiptId, store, lineIds: review.lines.map(({ id }) => id) };
}

async function addPendingReceipts(backend: TestBackend, user: User) {
  const readyReceiptId = await addReadReceipt(
    backend,
    user,
    buildReading({ purchaseTime: "18:00", lines: [buildLineReading()] }),
  );
  const queuedReceiptId = await addQueuedReceipt(backend, user);
  const unsubmittedReceiptId = randomUUID();
  await uploadImage(
    backend.services,
    user.id,
    unsubmittedReceiptId,
    await getSmallestPhoto(),
  );

  return { readyReceiptId, queuedReceiptId, unsubmittedReceiptId };
}

/** Gives `user` an own list and a joined one, both shared with the returned user. */
async function addSharedLists(
  backend: TestBackend,
  user: User,
  productId: string,
): Promise<User> {
  await backend.callOperation(
    user,
    "editList",
    buildCreateEdit([buildItem(productId)]),
  );
  await backend.callOperation(user, "setListAlert", { listId: LIST_ID });
  const editor = await addListMember(backend, user);
  await createInviteLink(backend, user, `${editor.id}@example.com`);

  await backend.callOperation(
    editor,
    "editList",
    buildCreateEdit([], JOINED_LIST_ID),
  );
  const code = randomUUID();
  await backend.callOperation(editor, "createInvite", {
    listId: JOINED_LIST_ID,
    code,
    email: `${user.id}@example.com`,
  });
  await backend.callOperation(user, "acceptInvite", {
    listId: JOINED_LIST_ID,
    code,
  });
  await backend.callOperation(
    user,
    "editList",
    buildEdit(
      {
        type: "writeItems",
        items: [buildItem(productId)],
        removedItemIds: [],
      },
      1_000,
      JOINED_LIST_ID,
    ),
  );

  return editor;
}

/** Adds a user who has used every feature, so that each collection holds something of theirs. */
export async function addActiveAccount(backend: TestBackend) {
  const { services } = backend;
  const user = await backend.addUser({ displayName: CONTACT.displayName });
  const product = await addProduct(services, {
    canonicalName: "Arroz Agulhinha Vale 5 kg",
  });
  await getProductNameProposalCollection(services.firestore)
    .doc("proposal")
    .set({
      id: "proposal",
      productId: product.id,
      userId: user.id,
      name: "Arroz da Fazenda 5 kg",
      createdAt: services.clock.getTime(),
    });
  const passkeyId = await addCredentials(backend, user);
  const purchaseToken = await addSubscription(backend, user);

  const published = await publishReceipt(backend, user, product.id);
  const pendingReceiptIds = await addPendingReceipts(backend, user);
  const editor = await addSharedLists(backend, user, product.id);

  await backend.callOperation(user, "setProductAlert", {
    productId: product.id,
    condition: { mode: "belowThreshold", thresholdPriceCents: 450 },
  });
  const lowerPrice = {
    unitPriceCents: 399,
    observedAt: TEST_DATE,
    productId: product.id,
    storeId: published.store.id,
  };
  await addPrice(services, {
    product,
    store: published.store,
    unitPriceCents: lowerPrice.unitPriceCents,
    observedTime: "11:00",
    userId: editor.id,
  });
  await backend.callOperation(user, "reportPrice", {
    ...lowerPrice,
    reason: "wrongPrice",
  });

  return {
    user,
    editor,
    product,
    store: published.store,
    lowerPrice,
    passkeyId,
    purchaseToken,
    publishedReceiptId: published.receiptId,
    ...pendingReceiptIds,
    /** Values that identify the user or link data to them. The id is also part of the e-mail address. */
    identifiers: [
      user.id,
      "Zuleica",
      CONTACT.phoneNumber.slice(1),
      PUSH_TOKEN,
      published.receiptId,
      ...Object.values(pendingReceiptIds),
      ...published.lineIds,
    ],
  };
}
