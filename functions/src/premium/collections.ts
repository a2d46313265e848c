import { entitlementSchema } from "@notinha/domain/premium/entitlement";
import { rewardProgressSchema } from "@notinha/domain/premium/reward";

import { defineCollection } from "../core/collection";

export const getEntitlementCollection = defineCollection(
  "entitlements",
  entitlementSchema,
);

export const getRewardProgressCollection = defineCollection(
  "rewardProgress",
  rewardProgressSchema,
);
