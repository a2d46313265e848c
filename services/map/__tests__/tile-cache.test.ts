import { existsSync, mkdirSync, utimesSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { subDays } from "date-fns";

import { deleteExpiredTiles, getTileCacheUri } from "../tile-cache";

const NOW = Date.parse("2027-03-20T12:00:00Z");

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);

function addTile(tilePath: string, ageInDays: number): string {
  const path = join(getTileCacheUri("light"), tilePath);
  const modificationTime = subDays(NOW, ageInDays);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, "");
  utimesSync(path, modificationTime, modificationTime);
  return path;
}

test("only the tiles older than 30 days are deleted", () => {
  const paths = [addTile("12/1487/2347", 29), addTile("12/1487/2348", 31)];

  deleteExpiredTiles(NOW);

  expect(paths.map(existsSync)).toEqual([true, false]);
});

test("a cache that was never written is not an error", () => {
  expect(() => deleteExpiredTiles(NOW)).not.toThrow();
});
