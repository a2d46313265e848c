import { randomInt, randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { parseGlobalGtin } from "@notinha/domain/fiscal/gtin";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";
import {
  createQueuedReceipt,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import { preparePublication } from "@notinha/domain/review/publication";
import { createReviewDraft } from "@notinha/domain/review/review-draft";
import { requireData } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import { runOperation } from "@notinha/functions/dispatch-operation";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
  getUploadCollection,
} from "@notinha/functions/receipts/collections";
import { saveReading } from "@notinha/functions/receipts/save-reading";
import { uploadImage } from "@notinha/functions/receipts/uploads";

import { createAccessKey } from "../receipt-generator/identifiers";
import {
  renderReceipt,
  TABLE_PHOTO,
} from "../receipt-generator/render-receipt";
import {
  getLineTotalCents,
  getTotalCents,
  type SampleItem,
  type SampleReceipt,
  type SampleStore,
} from "../receipt-generator/sample-receipt";

const MAX_RECEIPT_NUMBER = 999_999_999;

export function createPurchase(
  store: SampleStore,
  date: LocalDate,
  items: SampleItem[],
): SampleReceipt {
  const accessKey = createAccessKey(
    store.taxId,
    date,
    randomInt(MAX_RECEIPT_NUMBER),
  );
  return { store, date, time: "09:40:12", accessKey, items };
}

/** What a faultless reader would return for `purchase`. */
export function createSampleReading(purchase: SampleReceipt): ReceiptReading {
  return {
    storeName: purchase.store.name,
    taxId: purchase.store.taxId,
    address: purchase.store.address,
    purchaseDate: purchase.date,
    purchaseTime: purchase.time,
    totalCents: getTotalCents(purchase),
    adjustmentCents: 0,
    accessKey: purchase.accessKey,
    hasMissingSection: false,
    lines: purchase.items.map((item) => ({
      rawText: item.description,
      code: item.code,
      barcode: parseGlobalGtin(item.code),
      qty: item.qty,
      unit: item.unit === "KG" ? "kg" : "un",
      unitPriceCents: item.unitPriceCents,
      lineTotalCents: getLineTotalCents(item),
      discountCents: item.discountCents ?? 0,
      confidence: 1,
    })),
  };
}

/** Stores a receipt without a reading job, so that it keeps the status in `changes`. */
export async function addIdleReceipt(
  services: FunctionServices,
  user: User,
  changes: Partial<Receipt>,
  photographed?: SampleReceipt,
): Promise<Receipt> {
  const id = randomUUID();
  const imagePaths = photographed
    ? [
        await uploadImage(
          services,
          user.id,
          id,
          await renderReceipt(photographed, TABLE_PHOTO),
        ),
      ]
    : [];
  await getUploadCollection(services.firestore).doc(id).delete();
  const receipt = {
    ...createQueuedReceipt(id, user.id, imagePaths, services.clock.getTime()),
    ...changes,
  };
  await getReceiptCollection(services.firestore).doc(id).set(receipt);
  return receipt;
}

/** Runs everything that follows the OCR. Returns the ready receipt's id. */
export async function addReadyReceipt(
  services: FunctionServices,
  user: User,
  reading: ReceiptReading,
  photographed?: SampleReceipt,
): Promise<string> {
  const receipt = await addIdleReceipt(
    services,
    user,
    { status: "processing" },
    photographed,
  );
  await saveReading(services, receipt, reading);
  return receipt.id;
}

/** Publishes `purchase` as its user would without any edit. Returns the receipt's id. */
export async function publishPurchase(
  services: FunctionServices,
  user: User,
  purchase: SampleReceipt,
  { isShared }: { isShared: boolean },
): Promise<string> {
  const { firestore, clock } = services;
  const id = await addReadyReceipt(
    services,
    user,
    createSampleReading(purchase),
  );
  const receipt = requireData(
    await getReceiptCollection(firestore).doc(id).get(),
  );
  const detail = requireData(
    await getReceiptDetailCollection(firestore).doc(id).get(),
  );
  const publication = preparePublication(
    createReviewDraft(receipt, detail, isShared),
    detail,
    clock.getTime(),
  );
  if ("blocker" in publication)
    throw new Error(`Publication is blocked by ${publication.blocker}`);
  await runOperation(
    services,
    { id: user.id, isModerator: false, signedInAt: Date.now() },
    { name: "publishReceipt", input: publication.input },
  );
  return id;
}
