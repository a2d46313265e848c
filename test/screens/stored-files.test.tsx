import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { createOfflineQueue } from "@/libs/queue/offline-queue";
import { createPersistedAtom } from "@/libs/storage/persisted-atom";

import {
  createMemoryFileStorage,
  createStateStore,
} from "../support/memory-file-storage";
import { readStoredSamples } from "../support/stored-samples";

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

const samples = readStoredSamples("device");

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

const atomsByFileName = new Map([
  ...listDeclarations(createPersistedAtom).map(([name, atom]) => [
    `${name}.json`,
    atom,
  ]),
  ...listDeclarations(createOfflineQueue).map(([name, queue]) => [
    `${name}/1.json`,
    queue.entriesAtom,
  ]),
]);

test("every state file has a sample", () => {
  expect(new Set(samples.map(([fileName]) => fileName))).toEqual(
    new Set(atomsByFileName.keys()),
  );
});

test.each(samples)("a sample of %s opens whole", (fileName, sample) => {
  const fileStorage = createMemoryFileStorage();
  fileStorage.writeText(`users/test/${fileName}`, JSON.stringify(sample));

  const state = createStateStore(fileStorage).get(
    atomsByFileName.get(fileName),
  );

  expect([state]).toMatchObject([
    fileName.includes("/") ? [sample.value] : sample.value,
  ]);
});
