import {
  buildReceiptDetail,
  buildReceiptLine,
} from "@/test/support/review-factories";

import { reconcileLines } from "../reconciliation";

const line = buildReceiptLine({ unitPriceCents: 1089 });
const detail = buildReceiptDetail({ lines: [line] });

test("line and receipt discounts are subtracted", () => {
  const discounted = {
    lines: [{ ...line, discountCents: 199 }],
    adjustmentCents: -90,
  };

  expect(reconcileLines([line], discounted, 800)).toEqual({
    linesTotalCents: 800,
    matchesTotal: true,
  });
});

test("a register may have truncated a corrected weight", () => {
  const weighed = {
    ...line,
    qty: 1.235,
    unit: "kg" as const,
    unitPriceCents: 998,
  };

  expect(reconcileLines([weighed], detail, 1232).matchesTotal).toBe(true);
});

test("an unread total never matches", () => {
  expect(reconcileLines([line], detail, null).matchesTotal).toBe(false);
});
