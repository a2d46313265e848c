import type { Scenarios } from "./scenario";

export const listScenarios = {} satisfies Scenarios;
