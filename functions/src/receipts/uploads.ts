import { createHash } from "node:crypto";

import { AppError } from "@notinha/domain/errors";
import { checkImage } from "@notinha/domain/receipts/image-checks";
import { MAX_RECEIPT_IMAGE_COUNT } from "@notinha/domain/receipts/receipt";
import { milliseconds } from "date-fns";
import { Mutex, union, without } from "es-toolkit";

import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import {
  getImageFilePath,
  getImagePath,
  getReceiptDirectory,
} from "./media/image-paths";
import { getReceiptCollection, getUploadCollection } from "./collections";

const UPLOAD_LIFETIME_MS = milliseconds({ days: 7 });
const CLEANUP_PAGE_SIZE = 100;

const UPLOAD_LIMIT: RateLimit = {
  name: "imageUploads",
  maxRequestCount: 300,
  windowMs: milliseconds({ days: 1 }),
  errorCode: "uploadLimitReached",
};

/** A progressive JPEG at the pixel limit takes about 700 MB to decode, even when the file has 8 KB. */
const decoderMutex = new Mutex();

async function encodeImage(
  content: Buffer,
): Promise<{ image: Buffer; thumbnail: Buffer }> {
  const { normalizeImage } = await import("../reading/normalize-image");
  await decoderMutex.acquire();
  try {
    return await normalizeImage(content);
  } catch (cause) {
    throw new AppError("imageCorrupt", "The image could not be decoded", {
      cause,
    });
  } finally {
    decoderMutex.release();
  }
}

/** Records the image before it is stored, so that maintenance finds it if no receipt follows. Returns false for a replay after submission. */
function registerUpload(
  { firestore, clock }: FunctionServices,
  userId: string,
  receiptId: string,
  imagePath: string,
): Promise<boolean> {
  const uploadReference = getUploadCollection(firestore).doc(receiptId);
  return firestore.runTransaction(async (transaction) => {
    const receipt = (
      await transaction.get(getReceiptCollection(firestore).doc(receiptId))
    ).data();
    if (receipt?.imagePaths.includes(imagePath)) return false;

    const upload = (await transaction.get(uploadReference)).data();
    if (receipt || (upload && upload.userId !== userId)) {
      throw new AppError(
        "receiptStatusConflict",
        "The receiptId is already in use",
      );
    }
    const imagePaths = union(upload?.imagePaths ?? [], [imagePath]);
    if (imagePaths.length > MAX_RECEIPT_IMAGE_COUNT) {
      throw new AppError(
        "invalidInput",
        `A receipt has at most ${MAX_RECEIPT_IMAGE_COUNT} images`,
      );
    }
    await requireUser(firestore, userId, transaction);
    transaction.set(uploadReference, {
      userId,
      receiptId,
      imagePaths,
      expiresAt: clock.getTime() + UPLOAD_LIFETIME_MS,
    });
    return true;
  });
}

/** Returns the image's path. It derives from the content, so a replayed upload stores nothing new. */
export async function uploadImage(
  services: FunctionServices,
  userId: string,
  receiptId: string,
  content: Buffer,
): Promise<string> {
  checkImage(content);
  await consumeRateLimit(services, UPLOAD_LIMIT, userId);
  const { image, thumbnail } = await encodeImage(content);
  const imagePath = getImagePath(
    userId,
    receiptId,
    createHash("sha256").update(content).digest("hex").slice(0, 16),
  );
  if (await registerUpload(services, userId, receiptId, imagePath)) {
    await Promise.all([
      services.mediaStorage.write(getImageFilePath(imagePath, "full"), image),
      services.mediaStorage.write(
        getImageFilePath(imagePath, "thumbnail"),
        thumbnail,
      ),
    ]);
  }
  return imagePath;
}

/** Deletes an image of a receipt that was not submitted. A submitted receipt loses its images by being discarded. */
export async function deleteUploadedImage(
  { firestore, mediaStorage }: FunctionServices,
  userId: string,
  receiptId: string,
  imagePath: string,
): Promise<void> {
  const uploadReference = getUploadCollection(firestore).doc(receiptId);
  await firestore.runTransaction(async (transaction) => {
    const receipt = (
      await transaction.get(getReceiptCollection(firestore).doc(receiptId))
    ).data();
    if (receipt?.imagePaths.includes(imagePath))
      throw new AppError("receiptStatusConflict", "A receipt uses the image");
    const upload = (await transaction.get(uploadReference)).data();
    if (upload?.userId === userId)
      transaction.set(uploadReference, {
        ...upload,
        imagePaths: without(upload.imagePaths, imagePath),
      });
  });
  await mediaStorage.deleteDirectory(imagePath);
}

/** `submitReceipt` refuses an expired upload, so these images cannot gain a receipt meanwhile. */
export async function deleteExpiredUploads({
  firestore,
  clock,
  mediaStorage,
}: FunctionServices): Promise<void> {
  const expired = await getUploadCollection(firestore)
    .where("expiresAt", "<=", clock.getTime())
    .limit(CLEANUP_PAGE_SIZE)
    .get();
  for (const snapshot of expired.docs) {
    const { userId, receiptId } = snapshot.data();
    await mediaStorage.deleteDirectory(getReceiptDirectory(userId, receiptId));
    await snapshot.ref.delete();
  }
}
