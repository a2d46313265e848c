import "@notinha/functions/create-functions";
import "@notinha/functions/receipts/media/firestore-media-storage";

import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
  getFormatVersion,
  parseStoredDocument,
} from "@notinha/domain/stored-format";
import { defineCollection } from "@notinha/functions/core/collection";
import { partition, uniq } from "es-toolkit";

import { listCollectionIds } from "../support/collections";

jest.mock("@notinha/functions/core/collection", () => {
  const actual = jest.requireActual("@notinha/functions/core/collection");
  return { ...actual, defineCollection: jest.fn(actual.defineCollection) };
});

const SAMPLE_DIRECTORY = join(__dirname, "../stored-data");

const schemas = new Map(jest.mocked(defineCollection).mock.calls);

// Each file maps collection ids to documents as a release wrote them. Add files, and never change one.
const samples = readdirSync(SAMPLE_DIRECTORY)
  .filter((fileName) => fileName.startsWith("firestore-"))
  .flatMap((fileName) =>
    Object.entries(
      JSON.parse(
        readFileSync(join(SAMPLE_DIRECTORY, fileName), "utf8"),
        (_key, value) =>
          value?.type === "Buffer" ? Buffer.from(value) : value,
      ),
    ),
  )
  .map(([collectionId, { formatVersion, ...fields }]) => ({
    collectionId,
    formatVersion,
    fields,
  }));

const [currentSamples, earlierSamples] = partition(
  samples,
  ({ collectionId, formatVersion }) =>
    formatVersion === getFormatVersion(schemas.get(collectionId)),
);

function openSample({ collectionId, formatVersion, fields }) {
  return parseStoredDocument(schemas.get(collectionId), {
    id: "sample",
    data: () => ({ formatVersion, ...fields }),
  });
}

function listValues(value) {
  if (value === null) return [];
  return typeof value === "object"
    ? Object.values(value).flatMap(listValues)
    : [value];
}

test("every collection has a sample", () => {
  expect(uniq(samples.map(({ collectionId }) => collectionId)).sort()).toEqual(
    listCollectionIds(),
  );
});

test.each(currentSamples)(
  "a version $formatVersion document of $collectionId opens unchanged",
  (sample) => {
    expect(openSample(sample)).toMatchObject(sample.fields);
  },
);

test.each(earlierSamples)(
  "a version $formatVersion document of $collectionId keeps every value when migrated",
  (sample) => {
    expect(listValues(openSample(sample))).toEqual(
      expect.arrayContaining(listValues(sample.fields)),
    );
  },
);
