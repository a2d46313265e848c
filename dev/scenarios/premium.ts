import type { Scenarios } from "./scenario";

export const premiumScenarios = {} satisfies Scenarios;
