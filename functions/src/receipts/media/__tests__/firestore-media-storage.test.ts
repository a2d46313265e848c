import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";

import { setUpTestBackend } from "@/test/support/backend";

import { createFirestoreMediaStorage } from "../firestore-media-storage";

const backend = setUpTestBackend();
const CONTENT = Buffer.from([0, 255, 128]);

test("a file reads back byte for byte", async () => {
  const storage = createFirestoreMediaStorage(backend.services.firestore);

  await storage.write("user/receipt/full.webp", CONTENT);

  expect(await storage.read("user/receipt/full.webp")).toEqual(CONTENT);
});

test("deleting a directory keeps those whose names only start alike", async () => {
  const storage = createFirestoreMediaStorage(backend.services.firestore);
  const paths = [
    "user/receipt/full.webp",
    "user-2/receipt/full.webp",
    "user0/receipt/full.webp",
  ];
  await Promise.all(paths.map((path) => storage.write(path, CONTENT)));

  await storage.deleteDirectory("user");

  expect(await Promise.all(paths.map((path) => storage.read(path)))).toEqual([
    null,
    CONTENT,
    CONTENT,
  ]);
});

// The emulator does not enforce the limit of 10 MiB for a commit, which twelve images exceed.
test("deleting a directory uses one commit for each file", async () => {
  const storage = createFirestoreMediaStorage(backend.services.firestore);
  for (const index of range(12))
    await storage.write(`user/${index}/full.webp`, CONTENT);
  const deleteInBatch = jest.spyOn(WriteBatch.prototype, "delete");

  await storage.deleteDirectory("user");

  expect(new Set(deleteInBatch.mock.contexts).size).toBe(12);
});
