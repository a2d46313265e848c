import { AppError } from "@notinha/domain/errors";
import type { OperationOutput } from "@notinha/domain/operations";
import {
  type Fingerprints,
  listClaimIds,
} from "@notinha/domain/receipts/fingerprints";
import type { receiptOperations } from "@notinha/domain/receipts/operations";
import {
  getPurchaseDateError,
  isRedated,
} from "@notinha/domain/receipts/purchase-date";
import type { ReadReceipt, Receipt } from "@notinha/domain/receipts/receipt";
import { markEditedLines } from "@notinha/domain/receipts/reviewed-lines";
import { recoverPrintedStore } from "@notinha/domain/stores/printed-store";
import {
  NO_STORE_OUTCOMES,
  type StoreOutcomes,
} from "@notinha/domain/stores/store";
import { compact, uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import type { z } from "zod";

import { requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { prepareRewardProgress } from "../premium/reward";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { listCorrectedFingerprints } from "./corrected-fingerprints";
import {
  claimFingerprints,
  type EarlierSubmissions,
  findEarlierSubmissions,
} from "./duplicates";
import { getChosenTaxId, getPrivateStore } from "./private-store";
import {
  preparePublishedReceipt,
  requireDetail,
  resolveReviewedLines,
} from "./published-receipt";
import {
  deleteReadyNotification,
  prepareReadyNotificationRead,
} from "./ready-notification";
import { failReceipt } from "./receipt-attempts";
import { requireStatus } from "./require-status";
import { getCountedMonth, prepareWithdrawal } from "./withdraw-receipt";

type Review = z.output<typeof receiptOperations.publishReceipt.input>;
type Outcome = {
  receipt: Receipt;
  storeOutcomes: StoreOutcomes;
  rewardEarned: boolean;
};

/** Returns the receipt with the user's date, store and lines. */
async function applyReview(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  { receipt, detail }: ReadReceipt,
  { purchasedAt, store: choice, lines: reviewedLines }: Review,
): Promise<ReadReceipt> {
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

  const lines = await resolveReviewedLines(
    firestore,
    transaction,
    reviewedLines,
    detail,
  );
  return {
    receipt: {
      ...receipt,
      purchasedAt,
      store: await getPrivateStore(firestore, transaction, choice),
    },
    detail: {
      ...detail,
      printedStore: detail.printedStore ?? recoverPrintedStore(receipt.store),
      lines: markEditedLines(lines, { receipt, detail }),
      isRedated: isRedated({ receipt, detail }, purchasedAt),
    },
  };
}

async function publishNewPurchase(
  services: FunctionServices,
  transaction: Transaction,
  reviewed: ReadReceipt,
  choice: Review["store"],
  variants: Fingerprints[],
  { parts, isAlreadyCounted }: EarlierSubmissions,
): Promise<Outcome> {
  const { firestore, clock } = services;
  const now = clock.getTime();
  const partMonths = parts.map((part) => getCountedMonth(part, now));
  const content: ReadReceipt = {
    ...reviewed,
    receipt: {
      ...reviewed.receipt,
      status: "published",
      publishedAt: now,
      claimIds: uniq(variants.flatMap(listClaimIds)),
      isAlreadyCounted: isAlreadyCounted || partMonths.includes("earlier"),
    },
  };

  const withdrawals = [];
  for (const part of parts)
    withdrawals.push(await prepareWithdrawal(services, transaction, part));
  const publication = await preparePublishedReceipt(services, transaction, {
    content,
    choice,
    linkedLineIds: content.detail.lines.map(({ id }) => id),
    predecessors: parts,
  });
  const reward = await prepareRewardProgress(
    services,
    transaction,
    content.receipt.userId,
    (getCountedMonth(content, now) === "current" ? 1 : 0) -
      partMonths.filter((month) => month === "current").length,
  );
  const notification = await prepareReadyNotificationRead(
    firestore,
    transaction,
    content.receipt.id,
  );

  // The parts release their claims before the whole takes them.
  for (const step of [...withdrawals, publication, reward, notification])
    step.write();
  claimFingerprints(firestore, transaction, variants);
  return {
    ...publication.result,
    rewardEarned: reward.result.rewardEarned,
  };
}

/** Returns null for a duplicate, because throwing would roll back its failed status. */
async function publishReadyReceipt(
  services: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
  review: Review,
): Promise<Outcome | null> {
  const { firestore } = services;
  const detail = await requireDetail(firestore, transaction, receipt);
  const reviewed = await applyReview(
    services,
    transaction,
    { receipt, detail },
    review,
  );
  const variants = compact([
    receipt.fingerprints,
    ...listCorrectedFingerprints(
      reviewed,
      detail.lines,
      await getChosenTaxId(firestore, transaction, review.store),
    ),
  ]);
  const earlier = await findEarlierSubmissions(
    firestore,
    transaction,
    reviewed,
    variants,
    ["published"],
  );
  if (!earlier.isDuplicate)
    return publishNewPurchase(
      services,
      transaction,
      reviewed,
      review.store,
      variants,
      earlier,
    );

  failReceipt(
    services,
    transaction,
    { ...reviewed.receipt, duplicateOfId: earlier.duplicateOfId },
    "duplicate",
  );
  transaction.delete(getReceiptDetailCollection(firestore).doc(receipt.id));
  deleteReadyNotification(firestore, transaction, receipt.id);
  return null;
}

function describePublication({
  receipt: { store, sharedLineCount },
  storeOutcomes,
  rewardEarned,
}: Outcome): OperationOutput<"publishReceipt"> {
  return {
    store: store?.id ? { ...store, id: store.id } : null,
    storeOutcomes,
    sharedLineCount,
    rewardEarned,
  };
}

export const publishReceipt: OperationHandler<
  typeof receiptOperations.publishReceipt
> = async (services, user, review) => {
  const { firestore } = services;
  const reference = getReceiptCollection(firestore).doc(review.receiptId);
  const outcome = await firestore.runTransaction(async (transaction) => {
    const receipt = requireOwnData(await transaction.get(reference), user.id);
    if (receipt.status === "published")
      return { receipt, storeOutcomes: NO_STORE_OUTCOMES, rewardEarned: false };
    if (receipt.failReason === "duplicate") return null;
    requireStatus(receipt, ["ready"]);
    return publishReadyReceipt(services, transaction, receipt, review);
  });
  if (!outcome)
    throw new AppError(
      "duplicateReceipt",
      "A receipt with the same fingerprint is already published",
    );
  return describePublication(outcome);
};
