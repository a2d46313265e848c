import { entitlementSchema } from "@notinha/domain/premium/entitlement";

import { defineCollection } from "../core/collection";

export const getEntitlementCollection = defineCollection(
  "entitlements",
  entitlementSchema,
);
