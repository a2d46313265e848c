import { randomUUID } from "node:crypto";

import type { OperationInput } from "@notinha/domain/operations";
import type { Observation } from "@notinha/domain/prices/observation";
import type {
  ReadingResult,
  ReceiptReading,
} from "@notinha/domain/reading/receipt-reading";
import type {
  Receipt,
  ReceiptDetail,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import { listData, requireData } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import { getRewardProgressCollection } from "@notinha/functions/premium/collections";
import { getObservationCollection } from "@notinha/functions/prices/collections";
import {
  getReadingJobCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
} from "@notinha/functions/receipts/collections";
import {
  processReadingJob,
  type ReceiptReader,
} from "@notinha/functions/receipts/process-receipt";
import { uploadImage } from "@notinha/functions/receipts/uploads";
import { once, sortBy, sumBy } from "es-toolkit";
import sharp from "sharp";

import { createAccessKey } from "@/dev/receipt-generator/identifiers";

import {
  TEST_CITY,
  TEST_DATE,
  type TestBackend,
  type TestCaller,
} from "./backend";
import { processPendingJobs } from "./price-factories";
import { buildLineReading } from "./reading-factories";

export function createPhoto(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

export const getSmallestPhoto = once(() => createPhoto(800, 800));

export function buildReading(
  overrides: Partial<ReceiptReading> = {},
): ReceiptReading {
  const {
    lines = [
      buildLineReading(),
      buildLineReading({
        rawText: "RAPADURA ENGENHO 400G",
        unitPriceCents: 1890,
      }),
    ],
  } = overrides;
  return {
    storeName: "MERCADO BOA VISTA LTDA",
    businessType: "grocery",
    taxId: "11222333000181",
    address: "RUA DAS ARAUCARIAS, 410, CENTRO, CURITIBA - PR",
    purchaseDate: TEST_DATE,
    purchaseTime: "09:40:12",
    totalCents: sumBy(
      lines,
      (line) => line.lineTotalCents - line.discountCents,
    ),
    adjustmentCents: 0,
    accessKey: null,
    hasMissingSection: false,
    lines,
    ...overrides,
  };
}

export function buildKeyedReading(receiptNumber: number): ReceiptReading {
  return buildReading({
    accessKey: createAccessKey("11222333000181", TEST_DATE, receiptNumber),
  });
}

export async function getReceipt(
  { firestore }: FunctionServices,
  receiptId: string,
): Promise<Receipt | undefined> {
  return (await getReceiptCollection(firestore).doc(receiptId).get()).data();
}

export async function getReceiptDetail(
  { firestore }: FunctionServices,
  receiptId: string,
): Promise<ReceiptDetail> {
  return requireData(
    await getReceiptDetailCollection(firestore).doc(receiptId).get(),
  );
}

export async function addQueuedReceipt(
  backend: TestBackend,
  user: TestCaller,
): Promise<string> {
  const receiptId = randomUUID();
  const imagePath = await uploadImage(
    backend.services,
    user.id,
    receiptId,
    await getSmallestPhoto(),
  );
  await backend.callOperation(user, "submitReceipt", {
    receiptId,
    imagePaths: [imagePath],
  });
  return receiptId;
}

/** Does what the `processReceipt` trigger would for each job that exists now. */
export async function runReadingJobs(
  services: FunctionServices,
  readReceipt: ReceiptReader,
): Promise<void> {
  for (const { id } of await getReadingJobCollection(
    services.firestore,
  ).listDocuments()) {
    await processReadingJob(services, id, readReceipt);
  }
}

/** Submits and processes a receipt whose photo reads as `result`. */
export async function addReadReceipt(
  backend: TestBackend,
  user: TestCaller,
  result: ReadingResult = buildReading(),
): Promise<string> {
  const receiptId = await addQueuedReceipt(backend, user);
  const jobs = await getReadingJobCollection(backend.services.firestore)
    .where("task.receiptId", "==", receiptId)
    .get();
  for (const { id } of jobs.docs)
    await processReadingJob(backend.services, id, async () => result);
  return receiptId;
}

type Review = OperationInput<"publishReceipt">;

/** Returns the review of a user who accepts everything as read, except for `changeLine`'s changes. */
export async function createReview(
  services: FunctionServices,
  receiptId: string,
  changeLine: (
    line: ReceiptLine,
    index: number,
  ) => Partial<Review["lines"][number]> = () => ({}),
): Promise<Review> {
  const { store = null, purchasedAt = null } =
    (await getReceipt(services, receiptId)) ?? {};
  const { lines } = await getReceiptDetail(services, receiptId);
  return {
    receiptId,
    purchasedAt: purchasedAt ?? TEST_DATE,
    store: store?.id
      ? { type: "existing", storeId: store.id, pin: null }
      : {
          type: "new",
          name: store?.name ?? "Mercado",
          address: store?.address ?? "",
          cityId: store?.cityId ?? TEST_CITY.id,
          pin: null,
        },
    lines: lines.map((line, index) => ({
      ...line,
      amountsConfirmed: false,
      ...changeLine(line, index),
    })),
  };
}

export async function addPublishedReceipt(
  backend: TestBackend,
  user: TestCaller,
  reading = buildReading(),
): Promise<string> {
  const receiptId = await addReadReceipt(backend, user, reading);
  await backend.callOperation(
    user,
    "publishReceipt",
    await createReview(backend.services, receiptId),
  );
  return receiptId;
}

/** Changes one line of a published receipt as its owner would, and indexes the change. */
export async function updateLine(
  backend: TestBackend,
  user: TestCaller,
  receiptId: string,
  lineIndex: number,
  changes: Partial<Review["lines"][number]>,
): Promise<void> {
  const { lines } = await createReview(backend.services, receiptId);
  const line = lines[lineIndex];
  if (!line) throw new RangeError(`No line has index ${lineIndex}`);
  await backend.callOperation(user, "updateReceiptLine", {
    receiptId,
    line: { ...line, amountsConfirmed: true, ...changes },
  });
  await processPendingJobs(backend.services);
}

/** The dearest first. */
export async function listReceiptObservations(
  { firestore }: FunctionServices,
  receiptId: string,
): Promise<Observation[]> {
  const { docs } = await getObservationCollection(firestore)
    .where("receiptId", "==", receiptId)
    .get();
  return sortBy(listData(docs), [({ unitPriceCents }) => -unitPriceCents]);
}

/** Returns the user's count toward the reward, by month. */
export async function getRewardCounts(
  { firestore }: FunctionServices,
  user: TestCaller,
): Promise<Record<string, number>> {
  const { docs } = await getRewardProgressCollection(firestore)
    .where("userId", "==", user.id)
    .get();
  return Object.fromEntries(
    listData(docs).map(({ period, receiptCount }) => [period, receiptCount]),
  );
}
