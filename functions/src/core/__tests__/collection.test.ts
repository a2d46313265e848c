import { z } from "zod";

import { setUpTestBackend } from "@/test/support/backend";

import {
  defineCollection,
  getDocumentsById,
  updateDocumentIfExists,
} from "../collection";

const backend = setUpTestBackend();
const getCollection = defineCollection(
  "samples",
  z.object({ name: z.string().min(1) }),
);

test("a write that the schema refuses throws", () => {
  expect(() =>
    getCollection(backend.services.firestore).doc("a").set({ name: "" }),
  ).toThrow("name");
});

test("an update that the schema refuses throws", async () => {
  const reference = getCollection(backend.services.firestore).doc("a");
  await reference.set({ name: "Arroz" });

  await expect(updateDocumentIfExists(reference, { name: "" })).rejects.toThrow(
    "name",
  );
});

test("an unreadable document is skipped", async () => {
  const { firestore } = backend.services;
  await firestore.doc("samples/bad").set({ name: "" });
  await getCollection(firestore).doc("good").set({ name: "Arroz" });

  const documents = await getDocumentsById(getCollection(firestore), [
    "bad",
    "good",
  ]);

  expect([...documents.keys()]).toEqual(["good"]);
});
