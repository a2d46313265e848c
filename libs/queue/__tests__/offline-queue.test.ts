import { AppError } from "@notinha/domain/errors";
import { onlineManager } from "@tanstack/react-query";
import type { Store } from "jotai/vanilla/store";
import { z } from "zod";

import {
  createMemoryFileStorage,
  createStateStore,
} from "@/test/support/memory-file-storage";

import { createOfflineQueue } from "../offline-queue";
import { startQueueProcessor } from "../queue-processor";

const queue = createOfflineQueue("test-queue", z.string());
const stopFunctions: (() => void)[] = [];

function createQueuedStore(
  payloads: string[],
  fileStorage = createMemoryFileStorage(),
) {
  const store = createStateStore(fileStorage);
  payloads.forEach((payload) => store.set(queue.addEntryAtom, payload));
  return store;
}

/** Starts a processor whose server answers the first requests with `errors`, and accepts the rest. */
function startSending(store: Store, errors: Error[] = []) {
  const requests: string[] = [];
  const stop = startQueueProcessor(store, queue, {
    async sendEntry({ payload }) {
      const error = errors[requests.push(payload) - 1];
      if (error) throw error;
    },
  });
  stopFunctions.push(stop);
  return { requests, stop };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

test("entries are sent in order after a restart", async () => {
  const fileStorage = createMemoryFileStorage();
  const payloads = Array.from({ length: 12 }, (_, index) => `scan ${index}`);
  createQueuedStore(payloads, fileStorage);

  const { requests } = startSending(createStateStore(fileStorage));
  await jest.runAllTimersAsync();

  expect(requests).toEqual(payloads);
});

test("a confirmed entry leaves no file", async () => {
  const fileStorage = createMemoryFileStorage();

  startSending(createQueuedStore(["a"], fileStorage));
  await jest.runAllTimersAsync();

  expect(fileStorage.files.size).toBe(0);
});

test("nothing is sent until the device is online", async () => {
  onlineManager.setOnline(false);
  const { requests } = startSending(createQueuedStore(["a"]));
  await jest.runAllTimersAsync();
  expect(requests).toEqual([]);

  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();

  expect(requests).toEqual(["a"]);
});

test("a timeout blocks later entries", async () => {
  const { requests } = startSending(createQueuedStore(["a", "b"]), [
    new AppError("timeout", ""),
  ]);

  await jest.runAllTimersAsync();

  expect(requests).toEqual(["a", "a", "b"]);
});

test("the backoff doubles", async () => {
  const { requests } = startSending(
    createQueuedStore(["a"]),
    Array(5).fill(new AppError("internal", "")),
  );

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 3_999);

  expect(requests).toHaveLength(3);
});

test("a rejected entry stays with its code while later ones proceed", async () => {
  const store = createQueuedStore(["a", "b"]);

  startSending(store, [new AppError("imageTooSmall", "")]);
  await jest.runAllTimersAsync();

  expect(store.get(queue.entriesAtom)).toMatchObject([
    { payload: "a", rejectionCode: "imageTooSmall" },
  ]);
});

test("a stopped processor sends nothing more", async () => {
  const { requests, stop } = startSending(createQueuedStore(["a", "b"]));

  stop();
  await jest.runAllTimersAsync();

  expect(requests).toEqual(["a"]);
});

test("a corrupt entry file loses no other entry", () => {
  const fileStorage = createMemoryFileStorage();
  createQueuedStore(["a", "b", "c"], fileStorage);
  fileStorage.writeText("users/test/test-queue/2.json", "\0\0");

  const entries = createStateStore(fileStorage).get(queue.entriesAtom);

  expect(entries.map(({ payload }) => payload)).toEqual(["a", "c"]);
});
