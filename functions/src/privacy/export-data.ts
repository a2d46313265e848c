import type { User } from "@notinha/domain/accounts/user";
import type {
  ExportSection,
  privacyOperations,
} from "@notinha/domain/privacy/operations";
import {
  createCsvHeader,
  createReceiptCsv,
} from "@notinha/domain/privacy/receipt-csv";
import { omit } from "es-toolkit";
import { FieldPath, type Query } from "firebase-admin/firestore";

import { exportCredentials } from "../accounts/export-credentials";
import { getAlertCollection } from "../alerts/collections";
import {
  type CollectionGetter,
  getDocumentsById,
  listData,
} from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { exportUserLists } from "../lists/export-user-lists";
import { getNotificationCollection } from "../notifications/collections";
import {
  getEntitlementCollection,
  getRewardProgressCollection,
} from "../premium/collections";
import {
  getFlagCollection,
  getObservationCollection,
} from "../prices/collections";
import {
  getLearnedMatchCollection,
  getProductNameProposalCollection,
} from "../products/collections";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "../receipts/collections";
import { getMonthlySpendingCollection } from "../spending/collections";
import {
  getPinVoteCollection,
  getStoreNameProposalCollection,
} from "../stores/collections";

const RECORD_PAGE_SIZE = 1000;
/** Twenty receipts of 400 lines make a response of about 4 MB. */
const RECEIPT_PAGE_SIZE = 20;

type Page<Data> = { records: Data[]; nextCursor: string | null };
type SectionReader = (
  services: FunctionServices,
  user: User,
  cursor: string | null,
) => Promise<Page<unknown>>;

async function readPage<Data>(
  query: Query<Data>,
  pageSize: number,
  cursor: string | null,
): Promise<Page<Data>> {
  const ordered = query.orderBy(FieldPath.documentId()).limit(pageSize);
  const { docs } = await (cursor ? ordered.startAfter(cursor) : ordered).get();
  return {
    records: listData(docs),
    nextCursor: docs[pageSize - 1]?.id ?? null,
  };
}

function createCollectionReader<Data>(
  getCollection: CollectionGetter<Data>,
): SectionReader {
  return ({ firestore }, user, cursor) =>
    readPage(
      getCollection(firestore).where("userId", "==", user.id),
      RECORD_PAGE_SIZE,
      cursor,
    );
}

function createRecordReader(
  readRecord: (services: FunctionServices, userId: string) => Promise<unknown>,
): SectionReader {
  return async (services, user) => ({
    records: [await readRecord(services, user.id)],
    nextCursor: null,
  });
}

/** A learned match also holds other users' confirmations, which are left out. */
const readProductConfirmations: SectionReader = async (
  { firestore },
  user,
  cursor,
) => {
  const query = getLearnedMatchCollection(firestore).where(
    "userIds",
    "array-contains",
    user.id,
  );
  const { records, nextCursor } = await readPage(
    query,
    RECORD_PAGE_SIZE,
    cursor,
  );
  const ownRecords = records.flatMap(({ description, confirmations }) =>
    confirmations
      .filter(({ userId }) => userId === user.id)
      .map(({ productId }) => ({ description, productId })),
  );
  return { records: ownRecords, nextCursor };
};

const SECTION_READERS: Record<ExportSection, SectionReader> = {
  profile: async (_services, user) => ({
    records: [omit(user, ["pushToken"])],
    nextCursor: null,
  }),
  credentials: createRecordReader(exportCredentials),
  lists: createRecordReader(exportUserLists),
  priceObservations: createCollectionReader(getObservationCollection),
  priceFlags: createCollectionReader(getFlagCollection),
  productConfirmations: readProductConfirmations,
  productNameProposals: createCollectionReader(
    getProductNameProposalCollection,
  ),
  storePinVotes: createCollectionReader(getPinVoteCollection),
  storeNameProposals: createCollectionReader(getStoreNameProposalCollection),
  monthlySpending: createCollectionReader(getMonthlySpendingCollection),
  alerts: createCollectionReader(getAlertCollection),
  notifications: createCollectionReader(getNotificationCollection),
  entitlements: createCollectionReader(getEntitlementCollection),
  rewardProgress: createCollectionReader(getRewardProgressCollection),
};

export const exportSection: OperationHandler<
  typeof privacyOperations.exportSection
> = (services, user, { section, cursor }) =>
  SECTION_READERS[section](services, user, cursor);

export const exportReceipts: OperationHandler<
  typeof privacyOperations.exportReceipts
> = async ({ firestore }, user, { cursor }) => {
  const query = getReceiptCollection(firestore).where("userId", "==", user.id);
  const [{ records, nextCursor }, total] = await Promise.all([
    readPage(query, RECEIPT_PAGE_SIZE, cursor),
    query.count().get(),
  ]);
  const details = await getDocumentsById(
    getReceiptDetailCollection(firestore),
    records.map(({ id }) => id),
  );
  const receipts = records.map((receipt) => ({
    ...receipt,
    detail: details.get(receipt.id) ?? null,
  }));
  return {
    receipts: receipts.map((receipt) => ({
      ...receipt,
      csvRows: createReceiptCsv(receipt, user.language),
    })),
    csvHeader: createCsvHeader(user.language),
    totalReceiptCount: total.data().count,
    nextCursor,
  };
};
