import { z } from "zod";

import {
  createMemoryFileStorage,
  createStateStore,
} from "@/test/support/memory-file-storage";

import { createPersistedAtom } from "../persisted-atom";

const searchesAtom = createPersistedAtom("searches", z.array(z.string()), []);

test("a value survives a restart", () => {
  const fileStorage = createMemoryFileStorage();

  createStateStore(fileStorage).set(searchesAtom, ["feijão"]);

  expect(createStateStore(fileStorage).get(searchesAtom)).toEqual(["feijão"]);
});

test("a write to a full disk throws and keeps the previous value", () => {
  const fileStorage = createMemoryFileStorage();
  const store = createStateStore(fileStorage);
  store.set(searchesAtom, ["feijão"]);
  fileStorage.isFull = true;

  expect(() => store.set(searchesAtom, [])).toThrow(
    expect.objectContaining({ code: "deviceStorageFailed" }),
  );
  expect(store.get(searchesAtom)).toEqual(["feijão"]);
});

test("a corrupt file is reported and moved to corrupt/", () => {
  const fileStorage = createMemoryFileStorage();
  fileStorage.writeText("users/test/searches.json", '{"formatVer');
  const onCorruptFile = jest.fn();

  createStateStore(fileStorage, onCorruptFile).get(searchesAtom);

  expect(onCorruptFile).toHaveBeenCalledWith("searches.json");
  expect([...fileStorage.files]).toEqual([
    ["users/test/corrupt/searches.json", '{"formatVer'],
  ]);
});
