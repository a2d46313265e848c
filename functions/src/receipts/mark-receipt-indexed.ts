import { updateDocumentIfExists } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getReceiptCollection } from "./collections";

export function markReceiptIndexed(
  { firestore, clock }: FunctionServices,
  receiptId: string,
): Promise<void> {
  return updateDocumentIfExists(
    getReceiptCollection(firestore).doc(receiptId),
    { indexedAt: clock.getTime() },
  );
}
