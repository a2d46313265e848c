import "@notinha/functions/create-functions";
import "@notinha/functions/receipts/media/firestore-media-storage";

import {
  getFormatVersion,
  parseStoredDocument,
} from "@notinha/domain/stored-format";
import { defineCollection } from "@notinha/functions/core/collection";
import { partition, uniq } from "es-toolkit";

import { listCollectionIds } from "../support/collections";
import { listLeafValues, readStoredSamples } from "../support/stored-samples";

jest.mock("@notinha/functions/core/collection", () => {
  const actual = jest.requireActual("@notinha/functions/core/collection");
  return { ...actual, defineCollection: jest.fn(actual.defineCollection) };
});

const schemas = new Map(jest.mocked(defineCollection).mock.calls);

const samples = readStoredSamples("firestore").map(
  ([collectionId, { formatVersion, ...fields }]) => ({
    collectionId,
    formatVersion,
    fields,
  }),
);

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
    expect(listLeafValues(openSample(sample))).toEqual(
      expect.arrayContaining(listLeafValues(sample.fields)),
    );
  },
);

test.each(["", "\u200b"])(
  "a version 1 receipt line named %j opens under its printed text",
  (productName) => {
    const sample = samples.find(
      ({ collectionId, formatVersion }) =>
        collectionId === "receiptDetails" && formatVersion === 1,
    );
    const line = { ...sample.fields.lines[0], productName };

    const { lines } = openSample({
      ...sample,
      fields: { ...sample.fields, lines: [line] },
    });

    expect(lines).toMatchObject([{ productName: line.rawText }]);
  },
);
