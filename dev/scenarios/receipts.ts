import type { Scenarios } from "./scenario";

export const receiptScenarios = {} satisfies Scenarios;
