import type { Scenarios } from "./scenario";

export const priceScenarios = {} satisfies Scenarios;
