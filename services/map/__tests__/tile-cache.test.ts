import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { deleteExpiredTiles, getTileCacheUri } from "../tile-cache";

const NOW = Date.parse("2027-03-20T12:00:00Z");
const DAY_MS = 24 * 60 * 60_000;

/** The part of expo-file-system that the cache uses, over a real directory. */
class MockDirectory {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = join(parent.uri, name);
  }

  get exists(): boolean {
    return existsSync(this.uri);
  }

  list(): object[] {
    return readdirSync(this.uri, { withFileTypes: true }).map((entry) => {
      if (entry.isDirectory()) return new MockDirectory(this, entry.name);
      const path = join(this.uri, entry.name);
      return {
        info: () => ({ modificationTime: statSync(path).mtimeMs }),
        delete: () => rmSync(path),
      };
    });
  }
}

const mockPaths = { cache: { uri: "" } };

jest.mock("expo-file-system", () => ({
  get Directory() {
    return MockDirectory;
  },
  get Paths() {
    return mockPaths;
  },
}));

beforeEach(() => {
  mockPaths.cache.uri = mkdtempSync(join(tmpdir(), "notinha-tiles-"));
});
afterEach(() => rmSync(mockPaths.cache.uri, { recursive: true }));

function addTile(tilePath: string, ageInDays: number): string {
  const path = join(getTileCacheUri("light"), tilePath);
  const modificationTime = new Date(NOW - ageInDays * DAY_MS);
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
