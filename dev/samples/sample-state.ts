import { createDevAtom } from "../dev-store";
import { DEFAULT_RECEIPT_SAMPLE } from "./receipt-samples";

/** The receipt in front of the camera stand-in. */
export const receiptSampleAtom = createDevAtom(
  "receiptSample",
  DEFAULT_RECEIPT_SAMPLE,
);
