import { sortBy } from "es-toolkit";

import type { MapStore } from "./map-store";

/** A smaller difference is within the error of most levels. */
const MIN_NOTABLE_PERCENT = 3;

export type LevelGrade = "below" | "typical" | "above";

export function getLevelGrade(percent: number): LevelGrade {
  if (Math.abs(percent) < MIN_NOTABLE_PERCENT) return "typical";
  return percent < 0 ? "below" : "above";
}

/** Returns the stores that have a level, lowest first. Equal ones keep their order. */
export function rankStores(stores: MapStore[]): MapStore[] {
  return sortBy(
    stores.filter(({ level }) => level),
    [({ level }) => level?.percent],
  );
}
