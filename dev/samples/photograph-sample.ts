import { randomInt } from "node:crypto";

import { TZDate } from "@date-fns/tz";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { format } from "date-fns";

import { createAccessKey } from "../receipt-generator/identifiers";
import {
  BLURRY_PHOTO,
  renderPaymentSlip,
  renderReceipt,
  renderReceiptSections,
  TABLE_PHOTO,
} from "../receipt-generator/render-receipt";
import type { ReceiptSample } from "./receipt-samples";

const MAX_RECEIPT_NUMBER = 999_999_999;
const SECTION_COUNT = 3;

/** Returns the JPEGs of `sample` as a purchase made at `now`, with a new access key. */
export async function photographSample(
  { store, items, photo, ...sample }: ReceiptSample,
  now: number,
): Promise<Buffer[]> {
  const date = sample.date ?? getBrasiliaDate(now);
  const receipt = {
    store,
    items,
    date,
    time: format(new TZDate(now, "America/Sao_Paulo"), "HH:mm:ss"),
    accessKey: createAccessKey(
      store.taxId,
      date,
      randomInt(MAX_RECEIPT_NUMBER),
    ),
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
