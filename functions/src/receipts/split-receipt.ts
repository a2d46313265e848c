import {
  createQueuedReceipt,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import { at } from "es-toolkit";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { enqueueReceipt } from "./reading-jobs";
import { runIfLeaseHeld } from "./receipt-attempts";

/** Queues a receipt for each purchase in `claimed`'s photos. The first keeps the id, which the phone may have open. */
export async function splitReceipt(
  services: FunctionServices,
  claimed: Receipt,
  imageIndexesByPurchase: number[][],
): Promise<void> {
  await runIfLeaseHeld(services, claimed, (transaction) => {
    for (const [index, imageIndexes] of imageIndexesByPurchase.entries()) {
      const imagePaths = at(claimed.imagePaths, imageIndexes);
      const id =
        index === 0 ? claimed.id : createHashId(claimed.id, ...imagePaths);
      enqueueReceipt(
        services,
        transaction,
        createQueuedReceipt(id, claimed.userId, imagePaths, claimed.createdAt),
      );
    }
  });
}
