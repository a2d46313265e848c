import { getBrasiliaMonth } from "@notinha/domain/calendar";
import { isFragment } from "@notinha/domain/receipts/fragment";
import type { receiptOperations } from "@notinha/domain/receipts/operations";
import type { ReadReceipt } from "@notinha/domain/receipts/receipt";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { prepareRewardProgress } from "../premium/reward";
import { prepareSpendingChange } from "../spending/spending-change";
import { getReceiptCollection } from "./collections";
import { markDiscarded } from "./discard-receipt";
import { prepareClaimRelease } from "./duplicates";
import { prepareObservationRemoval } from "./prepare-sharing";
import { requireDetail } from "./published-receipt";
import { requireStatus } from "./require-status";

/** In which month's count toward the reward a published purchase is. Only the current month's count can change. */
type CountedMonth = "none" | "current" | "earlier";

export function getCountedMonth(
  content: ReadReceipt,
  now: number,
): CountedMonth {
  const { isAlreadyCounted, publishedAt } = content.receipt;
  if (isAlreadyCounted) return "earlier";
  if (publishedAt === null || isFragment(content)) return "none";
  return getBrasiliaMonth(publishedAt) === getBrasiliaMonth(now)
    ? "current"
    : "earlier";
}

/** Discards a published receipt with its prices and its claims. The caller changes the spending and the month's count. */
export async function prepareWithdrawal(
  services: FunctionServices,
  transaction: Transaction,
  content: ReadReceipt,
): Promise<PreparedWrite<null>> {
  const observations = await prepareObservationRemoval(
    services,
    transaction,
    content,
  );
  const claims = await prepareClaimRelease(
    services.firestore,
    transaction,
    content.receipt,
    getCountedMonth(content, services.clock.getTime()) === "earlier",
  );
  return {
    result: null,
    write() {
      observations.write();
      claims.write();
      markDiscarded(services, transaction, content.receipt);
    },
  };
}

export const deleteReceipt: OperationHandler<
  typeof receiptOperations.deleteReceipt
> = async (services, user, { receiptId }) => {
  const { firestore, clock } = services;
  const reference = getReceiptCollection(firestore).doc(receiptId);
  await firestore.runTransaction(async (transaction) => {
    const receipt = (await transaction.get(reference)).data();
    // A replayed request finds the receipt discarded or gone.
    if (receipt?.userId !== user.id || receipt.status === "discarded") return;
    requireStatus(receipt, ["published"]);

    const detail = await requireDetail(firestore, transaction, receipt);
    const content = { receipt, detail };
    const steps = [
      await prepareWithdrawal(services, transaction, content),
      await prepareSpendingChange(services, transaction, {
        userId: user.id,
        removed: [content],
        added: [],
      }),
      await prepareRewardProgress(
        services,
        transaction,
        user.id,
        getCountedMonth(content, clock.getTime()) === "current" ? -1 : 0,
      ),
    ];
    for (const step of steps) step.write();
  });
  return {};
};
