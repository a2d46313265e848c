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

const samplesByFileName: Record<string, { value: unknown }> = samples;

/** Loads every module that declares persisted state, so that the mocks record the declarations. */
function loadStateModules(directory: string): void {
  readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".ts") && !path.includes("__tests__"))
    .map((path) => join(directory, path))
    .filter((path) =>
      /= create(PersistedAtom|OfflineQueue)/.test(readFileSync(path, "utf8")),
    )
    .forEach((path) => jest.requireActual(path));
}

function listDeclarations<State>(
  declareState: (name: string, ...options: never[]) => State,
): [name: string, state: State][] {
  const { mock } = jest.mocked(declareState);
  return mock.calls.map(([name], index) => [name, mock.results[index]?.value]);
}

loadStateModules(join(__dirname, "../../hooks"));
loadStateModules(join(__dirname, "../../libs"));

function createStoreWithSample(fileName: string) {
  const fileStorage = createMemoryFileStorage();
  fileStorage.writeText(
    `users/test/${fileName}`,
    JSON.stringify(samplesByFileName[fileName]),
  );
  return createStateStore(fileStorage);
}

test.each(listDeclarations(createPersistedAtom))(
  "a version 1 file of %s opens whole",
  (name, atom) => {
    const fileName = `${name}.json`;

    expect([createStoreWithSample(fileName).get(atom)]).toMatchObject([
      samplesByFileName[fileName]?.value,
    ]);
  },
);

test.each(listDeclarations(createOfflineQueue))(
  "a version 1 entry of %s opens whole",
  (name, queue) => {
    const fileName = `${name}/1.json`;

    expect(
      createStoreWithSample(fileName).get(queue.entriesAtom),
    ).toMatchObject([samplesByFileName[fileName]?.value]);
  },
);
