import { AppError } from "@notinha/domain/errors";
import { findPlanId, type PlanId } from "@notinha/domain/premium/plans";

export function requirePlanId(productId: string): PlanId {
  const planId = findPlanId(productId);
  if (!planId)
    throw new AppError("purchaseInvalid", `No plan has productId ${productId}`);
  return planId;
}
