import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { createOfflineQueue } from "@/libs/queue/offline-queue";
import { createPersistedAtom } from "@/libs/storage/persisted-atom";

// The file records what version 1 wrote. Add a sample for new state, and never change an existing one.
import samples from "../stored-data/device-version-1.json";
import {
  createMemoryFileStorage,
  createStateStore,
} from "../support/memory-file-storage";

jest.mock("@/libs/queue/offline-queue", () => ({
  createOfflineQueue: jest.fn(
    jest.requireActual("@/libs/queue/offline-queue").createOfflineQueue,
  ),
}));
jest.mock("@/libs/storage/persisted-atom", () => ({
  createPersistedAtom: jest.fn(
    jest.requireActual("@/libs/storage/persisted-atom").createPersistedAtom,
  ),
}));

/** Loads every module that declares persisted state, and returns each declaration's result by its name. */
function loadDeclarations(declareState: jest.Mock): [string, unknown][] {
  for (const directory of ["hooks", "libs"].map((name) =>
    join(__dirname, "../..", name),
  )) {
    for (const path of readdirSync(directory, {
      recursive: true,
      encoding: "utf8",
    })) {
      const isSource = path.endsWith(".ts") && !path.includes("__tests__");
      if (
        isSource &&
        /= create(PersistedAtom|OfflineQueue)/.test(
          readFileSync(join(directory, path), "utf8"),
        )
      ) {
        jest.requireActual(join(directory, path));
      }
    }
  }
  return declareState.mock.calls.map(([name], index) => [
    name,
    declareState.mock.results[index].value,
  ]);
}

function createStoreWithSample(fileName: string) {
  const fileStorage = createMemoryFileStorage();
  fileStorage.writeText(
    `users/test/${fileName}`,
    JSON.stringify(samples[fileName]),
  );
  return createStateStore(fileStorage);
}

test.each(loadDeclarations(jest.mocked(createPersistedAtom)))(
  "a version 1 file of %s opens whole",
  (name, atom) => {
    const fileName = `${name}.json`;

    expect([createStoreWithSample(fileName).get(atom)]).toMatchObject([
      samples[fileName].value,
    ]);
  },
);

test.each(loadDeclarations(jest.mocked(createOfflineQueue)))(
  "a version 1 entry of %s opens whole",
  (name, queue) => {
    const fileName = `${name}/1.json`;

    expect(
      createStoreWithSample(fileName).get(queue.entriesAtom),
    ).toMatchObject([samples[fileName].value]);
  },
);
