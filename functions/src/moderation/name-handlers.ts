import type { QueuedName } from "@notinha/domain/moderation/names";
import {
  MAX_QUEUE_COUNT,
  type moderationOperations,
} from "@notinha/domain/moderation/operations";
import { sortBy } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import type { OperationHandlers } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getProductNameProposalCollection } from "../products/collections";
import { getProducts } from "../products/get-products";
import {
  getStoreCollection,
  getStoreNameProposalCollection,
} from "../stores/collections";
import { getNameReportCollection } from "./collections";
import { findNamedSubject } from "./name-reports";
import { PAGE_SIZE } from "./read-page";
import { runAction } from "./run-action";

type Handlers = OperationHandlers<typeof moderationOperations>;
type StoredName = Omit<QueuedName, "store" | "product">;

async function readOldest<Data>(
  query: Query<Data>,
): Promise<(Data & { id: string })[]> {
  const { docs } = await query.orderBy("createdAt").limit(PAGE_SIZE).get();
  return docs.map((doc) => ({ ...doc.data(), id: doc.id }));
}

async function readReportedNames({
  firestore,
}: FunctionServices): Promise<StoredName[]> {
  const reports = await readOldest(getNameReportCollection(firestore));
  return reports.map((report) => ({ ...report, address: null }));
}

async function readTypedNames({
  firestore,
}: FunctionServices): Promise<StoredName[]> {
  const [storeProposals, productProposals] = await Promise.all([
    readOldest(getStoreNameProposalCollection(firestore)),
    readOldest(getProductNameProposalCollection(firestore)),
  ]);
  const names: StoredName[] = [
    ...storeProposals.map((proposal) => ({
      ...proposal,
      subjectType: "store" as const,
      subjectId: proposal.storeId,
      reasons: [],
    })),
    ...productProposals.map((proposal) => ({
      ...proposal,
      subjectType: "product" as const,
      subjectId: proposal.productId,
      address: null,
      reasons: [],
    })),
  ];
  return sortBy(names, ["createdAt"]).slice(0, PAGE_SIZE);
}

async function countDocuments(query: Query<unknown>): Promise<number> {
  return (await query.limit(MAX_QUEUE_COUNT).count().get()).data().count;
}

export const countQueuedNames: Handlers["countQueuedNames"] = async ({
  firestore,
}) => {
  const [reported, storeCount, productCount] = await Promise.all([
    countDocuments(getNameReportCollection(firestore)),
    countDocuments(getStoreNameProposalCollection(firestore)),
    countDocuments(getProductNameProposalCollection(firestore)),
  ]);
  return { reported, typed: storeCount + productCount };
};

export const listQueuedNames: Handlers["listQueuedNames"] = async (
  services,
  _moderator,
  { queue },
) => {
  const readNames = queue === "reported" ? readReportedNames : readTypedNames;
  const names = await readNames(services);
  const listSubjectIds = (type: StoredName["subjectType"]): string[] =>
    names.flatMap((name) => (name.subjectType === type ? name.subjectId : []));
  const [stores, products] = await Promise.all([
    getDocumentsById(
      getStoreCollection(services.firestore),
      listSubjectIds("store"),
    ),
    getProducts(services, listSubjectIds("product")),
  ]);
  return {
    names: names.map((name) => ({
      ...name,
      store: stores.get(name.subjectId) ?? null,
      product: products.get(name.subjectId) ?? null,
    })),
  };
};

export const dismissName: Handlers["dismissName"] = (
  services,
  moderator,
  { actionId, ...entry },
) =>
  runAction(
    services,
    { id: actionId, moderatorId: moderator.id },
    async () => ({
      ...entry,
      type: "dismissName",
      publicName: (await findNamedSubject(services, entry))?.name ?? null,
    }),
  );
