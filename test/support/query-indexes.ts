import { isEqual } from "es-toolkit";

import { fieldOverrides, indexes } from "@/firestore.indexes.json";

export type QueryShape = {
  collectionId: string;
  isCollectionGroup: boolean;
  /** `operator` is a name of the Firestore API, such as `EQUAL`. */
  filters: { fieldPath: string; operator: string }[];
  orders: { fieldPath: string; order: string }[];
};

const EQUALITY_OPERATORS = ["EQUAL", "IN", "IS_NULL"];
const ARRAY_OPERATORS = ["ARRAY_CONTAINS", "ARRAY_CONTAINS_ANY"];

/** Returns the fields of the index that serves the query: the matched fields in any order, then the sorted ones. */
function getIndexFields({ filters, orders }: QueryShape) {
  const matchedFields = [];
  const sortedFields = orders.filter(
    ({ fieldPath, order }) => fieldPath !== "__name__" || order !== "ASCENDING",
  );
  for (const { fieldPath, operator } of filters) {
    if (ARRAY_OPERATORS.includes(operator))
      matchedFields.push({ fieldPath, arrayConfig: "CONTAINS" });
    else if (EQUALITY_OPERATORS.includes(operator))
      matchedFields.push({ fieldPath, order: "ASCENDING" });
    else if (!sortedFields.some((field) => field.fieldPath === fieldPath))
      sortedFields.push({ fieldPath, order: "ASCENDING" });
  }
  // Every index ends with the document name, in the direction of its last field.
  const lastField = sortedFields.at(-1);
  if (
    lastField?.fieldPath === "__name__" &&
    lastField.order === sortedFields.at(-2)?.order
  )
    sortedFields.pop();
  return { matchedFields, sortedFields };
}

function hasSingleFieldIndex(
  { collectionId, isCollectionGroup }: QueryShape,
  fieldPath: string,
): boolean {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionId &&
      `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  const scope = isCollectionGroup ? "COLLECTION_GROUP" : "COLLECTION";
  return override
    ? override.indexes.some(({ queryScope }) => queryScope === scope)
    : !isCollectionGroup;
}

/** The emulator serves any query, so this applies production's rules. Returns the index to add, or null. */
export function findMissingIndex(shape: QueryShape): object | null {
  const { matchedFields, sortedFields } = getIndexFields(shape);
  const fields = [...matchedFields, ...sortedFields];
  const queryScope = shape.isCollectionGroup
    ? "COLLECTION_GROUP"
    : "COLLECTION";

  const isServedBySingleFields =
    sortedFields.length === 0 || fields.length === 1;
  const isServed = isServedBySingleFields
    ? fields.every(({ fieldPath }) => hasSingleFieldIndex(shape, fieldPath))
    : indexes.some(
        (index) =>
          index.collectionGroup === shape.collectionId &&
          index.queryScope === queryScope &&
          isEqual(
            new Set(index.fields.slice(0, matchedFields.length)),
            new Set(matchedFields),
          ) &&
          isEqual(index.fields.slice(matchedFields.length), sortedFields),
      );
  return isServed
    ? null
    : { collectionGroup: shape.collectionId, queryScope, fields };
}
