import { comparisonScenarios } from "./comparison";
import { listScenarios } from "./lists";
import { moderationScenarios } from "./moderation";
import { premiumScenarios } from "./premium";
import { priceScenarios } from "./prices";
import { productScenarios } from "./products";
import { purchaseScenarios } from "./purchases";
import { receiptScenarios } from "./receipts";
import { shelfPriceScenarios } from "./shelf-price";
import { shoppingScenarios } from "./shopping";
import { storeScenarios } from "./stores";

export const scenarios = {
  ...receiptScenarios,
  ...purchaseScenarios,
  ...productScenarios,
  ...priceScenarios,
  ...shelfPriceScenarios,
  ...storeScenarios,
  ...listScenarios,
  ...shoppingScenarios,
  ...comparisonScenarios,
  ...premiumScenarios,
  ...moderationScenarios,
};

export type ScenarioName = keyof typeof scenarios;

export type ScenarioResult<Name extends ScenarioName> = Awaited<
  ReturnType<(typeof scenarios)[Name]["run"]>
>;
