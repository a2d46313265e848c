import "@notinha/functions/create-functions";
import "@notinha/functions/receipts/media/firestore-media-storage";

import { readFileSync } from "node:fs";
import { join } from "node:path";

import { defineCollection } from "@notinha/functions/core/collection";

import { listCollectionIds } from "../support/collections";

jest.mock("@notinha/functions/core/collection", () => {
  const actual = jest.requireActual("@notinha/functions/core/collection");
  return { ...actual, defineCollection: jest.fn(actual.defineCollection) };
});

const schemas = new Map(jest.mocked(defineCollection).mock.calls);

// The file records what version 1 wrote. Add a sample for a new collection, and never change an existing one.
const samples = JSON.parse(
  readFileSync(
    join(__dirname, "../stored-data/firestore-version-1.json"),
    "utf8",
  ),
  (_key, value) => (value?.type === "Buffer" ? Buffer.from(value) : value),
);

test("every collection has a sample", () => {
  expect(Object.keys(samples).sort()).toEqual(listCollectionIds());
});

test.each(Object.keys(samples))(
  "a version 1 document of %s opens whole",
  (collectionId) => {
    const { formatVersion, ...fields } = samples[collectionId];

    expect(
      schemas.get(collectionId)?.parse({ formatVersion, ...fields }),
    ).toMatchObject(fields);
  },
);
