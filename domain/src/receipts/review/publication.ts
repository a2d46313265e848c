import type { OperationInput } from "../../operations";
import { reviewedLineSchema } from "../operations";
import { getPurchaseDateError, type PurchaseDateError } from "../purchase-date";
import type { ReceiptDetail } from "../receipt";
import type { StoreChoice } from "../../stores/store";
import {
  isLineShared,
  type ReviewDraft,
  type StoreSelection,
} from "./review-draft";

type DraftDateError = "dateMissing" | PurchaseDateError;
type PublicationBlocker = "storeMissing" | DraftDateError | "linesMissing";

export function getDraftDateError(
  purchasedAt: ReviewDraft["purchasedAt"],
  accessKeyMonth: string | null,
  now: number,
): DraftDateError | null {
  return purchasedAt === null
    ? "dateMissing"
    : getPurchaseDateError(purchasedAt, accessKeyMonth, now);
}

export function createStoreChoice({
  store,
  pin,
  isCorrected,
}: StoreSelection): StoreChoice {
  const { id, name, address, cityId } = store;
  return id === null
    ? { type: "new", name, address, cityId, pin }
    : {
        type: "existing",
        storeId: id,
        pin,
        ...(isCorrected && { correction: { name, address } }),
      };
}

/** Returns the input of `publishReceipt`, or the first thing that the user must supply. */
export function preparePublication(
  draft: ReviewDraft,
  detail: ReceiptDetail,
  now: number,
):
  | { input: OperationInput<"publishReceipt"> }
  | { blocker: PublicationBlocker } {
  const { storeSelection, purchasedAt, lines } = draft;
  if (!storeSelection) return { blocker: "storeMissing" };
  if (!purchasedAt) return { blocker: "dateMissing" };
  const dateError = getPurchaseDateError(
    purchasedAt,
    detail.accessKeyMonth,
    now,
  );
  if (dateError) return { blocker: dateError };
  if (lines.length === 0) return { blocker: "linesMissing" };

  return {
    input: {
      receiptId: detail.id,
      store: createStoreChoice(storeSelection),
      purchasedAt,
      lines: lines.map((line) =>
        reviewedLineSchema.parse({
          ...line,
          shared: isLineShared(draft, line),
        }),
      ),
    },
  };
}
