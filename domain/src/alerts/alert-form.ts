import { z } from "zod";

import { parsePriceInput } from "../decimal-input";
import { type AlertCondition, ANY_DROP } from "./alert";

/** The threshold is ignored, and so not validated, for any drop. */
export const alertFormSchema = z
  .object({
    mode: z.enum(["belowThreshold", "anyDrop"]),
    threshold: z.string(),
  })
  .transform(({ mode, threshold }, context): AlertCondition => {
    if (mode === "anyDrop") return ANY_DROP;
    const thresholdPriceCents = parsePriceInput(threshold);
    if (thresholdPriceCents !== null) return { mode, thresholdPriceCents };
    context.addIssue({
      code: "custom",
      path: ["threshold"],
      message: "threshold is not a price",
    });
    return z.NEVER;
  });

export function suggestThresholdCents(
  bestPriceCents: number,
  discountPercent: number,
): number {
  return Math.max(
    1,
    Math.floor((bestPriceCents * (100 - discountPercent)) / 100),
  );
}
