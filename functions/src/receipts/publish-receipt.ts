import { AppError } from "@notinha/domain/errors";
import type { OperationOutput } from "@notinha/domain/operations";
import { isFragment } from "@notinha/domain/receipts/fragment";
import type { receiptOperations } from "@notinha/domain/receipts/operations";
import { getPurchaseDateError } from "@notinha/domain/receipts/purchase-date";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import { applyReviewedLines } from "@notinha/domain/receipts/reviewed-lines";
import type { Transaction } from "firebase-admin/firestore";
import type { z } from "zod";

import { requireData, requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { requireUser } from "../core/require-user";
import type { FunctionServices } from "../core/services";
import { prepareRewardProgress } from "../premium/reward";
import { prepareMonthlySpending } from "../spending/monthly-spending";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { claimFingerprints, isPublishedByAnyone } from "./duplicates";
import { prepareSharing } from "./prepare-sharing";
import { getPrivateStore } from "./private-store";
import { failReceipt } from "./receipt-attempts";
import { requireStatus } from "./require-status";

type Review = z.output<typeof receiptOperations.publishReceipt.input>;
type Publication = OperationOutput<"publishReceipt">;

function describePublication(
  { store, sharedLineCount }: Receipt,
  rewardEarned: boolean,
): Publication {
  return {
    store: store?.id ? { ...store, id: store.id } : null,
    sharedLineCount,
    rewardEarned,
  };
}

async function publishReadyReceipt(
  services: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
  review: Review,
): Promise<Publication> {
  const { firestore, clock } = services;
  const { id, userId } = receipt;
  const { purchasedAt, store: choice } = review;
  const detailReference = getReceiptDetailCollection(firestore).doc(id);
  const detail = requireData(await transaction.get(detailReference));

  const dateError = getPurchaseDateError(
    purchasedAt,
    detail.accessKeyMonth,
    clock.getTime(),
  );
  if (dateError)
    throw new AppError(
      dateError,
      `purchasedAt ${purchasedAt} is not possible for this receipt`,
    );

  const reviewedLines = applyReviewedLines(
    review.lines,
    detail,
    receipt.totalCents,
  );
  const sharedLines = reviewedLines.filter(({ shared }) => shared);
  const sharing =
    sharedLines.length > 0
      ? await prepareSharing(services, transaction, {
          detail,
          choice,
          purchasedAt,
          sharedLines,
        })
      : null;
  const store =
    sharing?.result.store ??
    (await getPrivateStore(firestore, transaction, choice));
  const lines = reviewedLines.map(
    (line) =>
      sharing?.result.lines.find((shared) => shared.id === line.id) ?? line,
  );
  const reward = isFragment(receipt, detail)
    ? null
    : await prepareRewardProgress(services, transaction, userId);
  const spending = await prepareMonthlySpending(services, transaction, {
    userId,
    purchasedAt,
    totalCents: receipt.totalCents,
    lines,
  });
  await requireUser(firestore, userId, transaction);

  const published: Receipt = {
    ...receipt,
    status: "published",
    store,
    purchasedAt,
    lineCount: lines.length,
    sharedLineCount: sharedLines.length,
    publishedAt: clock.getTime(),
  };
  transaction.set(getReceiptCollection(firestore).doc(id), published);
  transaction.set(detailReference, { ...detail, lines });
  if (receipt.fingerprints)
    claimFingerprints(firestore, transaction, receipt.fingerprints);
  sharing?.write();
  reward?.write();
  spending.write();
  return describePublication(published, reward?.result.rewardEarned ?? false);
}

export const publishReceipt: OperationHandler<
  typeof receiptOperations.publishReceipt
> = async (services, user, review) => {
  const { firestore } = services;
  // A duplicate is returned, not thrown, because throwing would roll back its failed status.
  const outcome = await firestore.runTransaction(async (transaction) => {
    const receipt = requireOwnData(
      await transaction.get(
        getReceiptCollection(firestore).doc(review.receiptId),
      ),
      user.id,
    );
    if (receipt.status === "published")
      return describePublication(receipt, false);
    if (receipt.failReason === "duplicate") return "duplicate";
    requireStatus(receipt, ["ready"]);

    if (
      receipt.fingerprints &&
      (await isPublishedByAnyone(firestore, transaction, receipt.fingerprints))
    ) {
      failReceipt(services, transaction, receipt, "duplicate");
      transaction.delete(getReceiptDetailCollection(firestore).doc(receipt.id));
      return "duplicate";
    }
    return publishReadyReceipt(services, transaction, receipt, review);
  });
  if (outcome === "duplicate")
    throw new AppError(
      "duplicateReceipt",
      "A receipt with the same fingerprint is already published",
    );
  return outcome;
};
