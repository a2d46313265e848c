import type { Scenarios } from "./scenario";

export const accountScenarios = {} satisfies Scenarios;
