import { Query, Transaction } from "firebase-admin/firestore";

import { findMissingIndex } from "../support/query-indexes";

// Fails a backend test in which production code runs a query that is unbounded or has no index.

const problems = new Set<string>();

/** Returns the query's filters once for each branch of its `or`, since each branch uses its own index. */
function listFilterBranches(
  filter,
): { fieldPath: string; operator: string }[][] {
  if (!filter) return [[]];
  if (!filter.compositeFilter) {
    const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
    return [[{ fieldPath: field.fieldPath, operator: op }]];
  }
  const operands = filter.compositeFilter.filters.map(listFilterBranches);
  if (filter.compositeFilter.op === "OR") return operands.flat();
  return operands.reduce((left, right) =>
    left.flatMap((first) => right.map((second) => [...first, ...second])),
  );
}

function checkQuery(
  query: unknown,
  needsLimit: boolean,
  callerFrame: string,
): void {
  const isProductionCode = /functions[\\/]src[\\/](?!.*__tests__)/.test(
    callerFrame,
  );
  if (!(query instanceof Query) || !isProductionCode) return;

  const {
    from: [source],
    where,
    orderBy = [],
    limit,
  } = query.toProto().structuredQuery;
  if (!limit && needsLimit) problems.add(`No limit ${callerFrame.trim()}`);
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
    if (missingIndex) problems.add(`No index ${JSON.stringify(missingIndex)}`);
  }
}

for (const [prototype, methodName] of [
  [Query.prototype, "get"],
  [Query.prototype, "count"],
  [Transaction.prototype, "get"],
] as const) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function runCheckedQuery(...parameters) {
    const query = this instanceof Transaction ? parameters[0] : this;
    checkQuery(query, methodName === "get", new Error().stack.split("\n")[2]);
    return originalMethod.apply(this, parameters);
  };
}

afterEach(() => {
  const messages = [...problems];
  problems.clear();
  if (messages.length > 0) throw new Error(messages.join("\n"));
});
