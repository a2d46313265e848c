import { accountScenarios } from "./accounts";
import { listScenarios } from "./lists";
import { premiumScenarios } from "./premium";
import { priceScenarios } from "./prices";
import { receiptScenarios } from "./receipts";

export const scenarios = {
  ...accountScenarios,
  ...receiptScenarios,
  ...priceScenarios,
  ...listScenarios,
  ...premiumScenarios,
};

export type ScenarioName = keyof typeof scenarios;

export type ScenarioResult<Name extends ScenarioName> = Awaited<
  ReturnType<(typeof scenarios)[Name]["run"]>
>;
