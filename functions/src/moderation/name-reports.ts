import { AppError } from "@notinha/domain/errors";
import type {
  NameDismissal,
  NameSubject,
} from "@notinha/domain/moderation/names";
import type { moderationOperations } from "@notinha/domain/moderation/operations";
import { union } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { consumeRateLimit } from "../core/rate-limit";
import type { FunctionServices } from "../core/services";
import { REPORT_RATE_LIMIT } from "./report-price";
import { getProductNameProposalCollection } from "../products/collections";
import { getProducts } from "../products/get-products";
import {
  getStoreCollection,
  getStoreNameProposalCollection,
} from "../stores/collections";
import { getNameReportCollection } from "./collections";

function getReportId({ subjectType, subjectId }: NameSubject): string {
  return `${subjectType}_${subjectId}`;
}

/** Returns null for a subject that does not exist. A merged product gives the one that stays. */
export async function findNamedSubject(
  services: FunctionServices,
  { subjectType, subjectId }: NameSubject,
): Promise<(NameSubject & { name: string }) | null> {
  if (subjectType === "store") {
    const reference = getStoreCollection(services.firestore).doc(subjectId);
    const store = (await reference.get()).data();
    return store ? { subjectType, subjectId, name: store.name } : null;
  }
  const product = (await getProducts(services, [subjectId])).get(subjectId);
  return product
    ? { subjectType, subjectId: product.id, name: product.canonicalName }
    : null;
}

/** Queues the name for moderators. No number of reports changes a name, so they are not counted. */
export const reportName: OperationHandler<
  typeof moderationOperations.reportName
> = async (services, user, { reason, ...reportedSubject }) => {
  const { firestore, clock } = services;
  await consumeRateLimit(services, REPORT_RATE_LIMIT, user.id);
  const subject = await findNamedSubject(services, reportedSubject);
  if (!subject) throw new AppError("notFound", "subjectId does not exist");
  const reference = getNameReportCollection(firestore).doc(
    getReportId(subject),
  );
  await firestore.runTransaction(async (transaction) => {
    const report = (await transaction.get(reference)).data();
    transaction.set(reference, {
      ...subject,
      reasons: union(report?.reasons ?? [], [reason]),
      createdAt: report?.createdAt ?? clock.getTime(),
    });
  });
  return {};
};

export async function deleteNameReport(
  { firestore }: FunctionServices,
  subject: NameSubject,
): Promise<void> {
  await getNameReportCollection(firestore).doc(getReportId(subject)).delete();
}

export async function deleteQueuedName(
  services: FunctionServices,
  dismissal: NameDismissal,
): Promise<void> {
  if (dismissal.queue === "reported")
    return deleteNameReport(services, dismissal);
  const getCollection =
    dismissal.subjectType === "store"
      ? getStoreNameProposalCollection
      : getProductNameProposalCollection;
  await getCollection(services.firestore).doc(dismissal.entryId).delete();
}
