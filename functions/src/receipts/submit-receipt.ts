import { AppError } from "@notinha/domain/errors";
import type { receiptOperations } from "@notinha/domain/receipts/operations";
import {
  createQueuedReceipt,
  MAX_RECEIPT_IMAGE_COUNT,
} from "@notinha/domain/receipts/receipt";
import { milliseconds } from "date-fns";
import { isSubset, union } from "es-toolkit";

import { requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/users";
import { getReceiptCollection, getUploadCollection } from "./collections";
import { prepareExtension } from "./extend-receipt";
import { enqueueReceipt } from "./reading-jobs";

const RETRY_LIMIT: RateLimit = {
  name: "receiptRetries",
  maxRequestCount: 50,
  windowMs: milliseconds({ days: 1 }),
};

export const submitReceipt: OperationHandler<
  typeof receiptOperations.submitReceipt
> = async (services, user, { receiptId, imagePaths, extendedReceiptId }) => {
  const { firestore, clock } = services;
  const uploadReference = getUploadCollection(firestore).doc(receiptId);
  await firestore.runTransaction(async (transaction) => {
    const receipt = (
      await transaction.get(getReceiptCollection(firestore).doc(receiptId))
    ).data();
    if (receipt?.userId === user.id) return;

    const upload = (await transaction.get(uploadReference)).data();
    if (
      upload?.userId !== user.id ||
      upload.expiresAt <= clock.getTime() ||
      !isSubset(upload.imagePaths, imagePaths)
    ) {
      throw new AppError(
        "imageMissing",
        "Every item of imagePaths must be an unexpired upload for this receiptId",
      );
    }
    await requireUser(firestore, user.id, transaction);
    const extension = extendedReceiptId
      ? await prepareExtension(
          firestore,
          transaction,
          user.id,
          extendedReceiptId,
        )
      : null;
    const allImagePaths = union(extension?.result ?? [], imagePaths);
    if (allImagePaths.length > MAX_RECEIPT_IMAGE_COUNT) {
      throw new AppError(
        "invalidInput",
        `imagePaths and the photos of extendedReceiptId exceed ${MAX_RECEIPT_IMAGE_COUNT}`,
      );
    }
    extension?.write();
    transaction.delete(uploadReference);
    enqueueReceipt(
      services,
      transaction,
      createQueuedReceipt(receiptId, user.id, allImagePaths, clock.getTime()),
    );
  });
  return {};
};

export const retryReceipt: OperationHandler<
  typeof receiptOperations.retryReceipt
> = async (services, user, { receiptId }) => {
  await consumeRateLimit(services, RETRY_LIMIT, user.id);
  await services.firestore.runTransaction(async (transaction) => {
    const receipt = requireOwnData(
      await transaction.get(
        getReceiptCollection(services.firestore).doc(receiptId),
      ),
      user.id,
    );
    // Any other status means that this request is a replay.
    if (receipt.status === "failed")
      enqueueReceipt(services, transaction, { ...receipt, attemptCount: 0 });
  });
  return {};
};
