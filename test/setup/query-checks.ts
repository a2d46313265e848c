import { Query, Transaction } from "firebase-admin/firestore";

import { findMissingIndex, type QueryShape } from "../support/query-indexes";

// Fails a backend test in which production code runs a query that is unbounded or has no index.

type FieldReference = { fieldPath: string };
type Condition = { field: FieldReference; op: string };
type Filter =
  | { compositeFilter: { op: "AND" | "OR"; filters: Filter[] } }
  | { fieldFilter: Condition }
  | { unaryFilter: Condition };

/** The part of the Firestore API's message that the checks read. */
type StructuredQuery = {
  from: [{ collectionId: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: { field: FieldReference; direction: string }[];
  limit?: unknown;
};

/** `toProto` is the only description of a query that the client gives, and its types omit it. */
type SerializableQuery = Query & {
  toProto: () => { structuredQuery: StructuredQuery };
};

const PRODUCTION_FRAME_PATTERN = /functions[\\/]src[\\/](?!.*__tests__)/;

const violations = new Set<string>();

/** Returns the query's filters once for each branch of its `or`, since each branch uses its own index. */
function listFilterBranches(filter?: Filter): QueryShape["filters"][] {
  if (!filter) return [[]];
  if (!("compositeFilter" in filter)) {
    const { field, op } =
      "fieldFilter" in filter ? filter.fieldFilter : filter.unaryFilter;
    return [[{ fieldPath: field.fieldPath, operator: op }]];
  }
  const operands = filter.compositeFilter.filters.map(listFilterBranches);
  if (filter.compositeFilter.op === "OR") return operands.flat();
  return operands.reduce((left, right) =>
    left.flatMap((first) => right.map((second) => [...first, ...second])),
  );
}

function checkQuery(
  query: Query,
  needsLimit: boolean,
  callerFrame: string,
): void {
  const {
    from: [source],
    where,
    orderBy = [],
    limit,
  } = (query as SerializableQuery).toProto().structuredQuery;
  if (!limit && needsLimit) violations.add(`No limit ${callerFrame.trim()}`);
  for (const filters of listFilterBranches(where)) {
    const missingIndex = findMissingIndex({
      collectionId: source.collectionId,
      isCollectionGroup: Boolean(source.allDescendants),
      filters,
      orders: orderBy.map(({ field, direction }) => ({
        fieldPath: field.fieldPath,
        order: direction,
      })),
    });
    if (missingIndex)
      violations.add(`No index ${JSON.stringify(missingIndex)}`);
  }
}

function addQueryCheck(prototype: object, methodName: "get" | "count"): void {
  const originalMethod = Reflect.get(prototype, methodName);
  Object.assign(prototype, {
    [methodName](...parameters: unknown[]) {
      const query = this instanceof Transaction ? parameters[0] : this;
      const callerFrame = new Error().stack?.split("\n")[2] ?? "";
      if (query instanceof Query && PRODUCTION_FRAME_PATTERN.test(callerFrame))
        checkQuery(query, methodName === "get", callerFrame);
      return originalMethod.apply(this, parameters);
    },
  });
}

addQueryCheck(Query.prototype, "get");
addQueryCheck(Query.prototype, "count");
addQueryCheck(Transaction.prototype, "get");

afterEach(() => {
  const messages = [...violations];
  violations.clear();
  if (messages.length > 0) throw new Error(messages.join("\n"));
});
