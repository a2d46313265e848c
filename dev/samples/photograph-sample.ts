import { TZDate } from "@date-fns/tz";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { format } from "date-fns";

import {
  BLURRY_PHOTO,
  renderPaymentSlip,
  renderReceipt,
  renderReceiptSections,
  TABLE_PHOTO,
} from "../receipt-generator/render-receipt";
import { createPurchase } from "./purchase";
import type { ReceiptSample } from "./receipt-samples";

const SECTION_COUNT = 3;

/** Returns the JPEGs of the sample as a purchase made at `now`, with a new access key. */
export async function photographSample(
  { store, date, items, photo }: ReceiptSample,
  now: number,
): Promise<Buffer[]> {
  const receipt = {
    ...createPurchase(store, date ?? getBrasiliaDate(now), items),
    time: format(new TZDate(now, "America/Sao_Paulo"), "HH:mm:ss"),
  };
  switch (photo) {
    case "clear":
      return [await renderReceipt(receipt, TABLE_PHOTO)];
    case "sections":
      return renderReceiptSections(receipt, SECTION_COUNT, TABLE_PHOTO);
    case "blurry":
      return [await renderReceipt(receipt, BLURRY_PHOTO)];
    case "summary":
      return [
        await renderReceipt(receipt, { ...TABLE_PHOTO, isSummary: true }),
      ];
    case "paymentSlip":
      return [await renderPaymentSlip(receipt, TABLE_PHOTO)];
  }
}
