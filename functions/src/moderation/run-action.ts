import { AppError } from "@notinha/domain/errors";
import type {
  ModerationAction,
  ModerationChange,
} from "@notinha/domain/moderation/action";

import { updateDocumentIfExists } from "../core/collection";
import { addJob, LEASE_DURATION_MS, runJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import { applyChange } from "./apply-change";
import { getActionCollection, getMergeJobCollection } from "./collections";

async function completeAction(
  services: FunctionServices,
  { id, change }: ModerationAction,
): Promise<void> {
  const reference = getActionCollection(services.firestore).doc(id);
  try {
    await applyChange(services, change);
  } catch (error) {
    // A refused change had no effect. After any other failure it may have had some, so its record stays.
    if (error instanceof AppError) await reference.delete();
    throw error;
  }
  await updateDocumentIfExists(reference, { isCompleted: true });
}

/** Records the change that `describeChange` returns, then applies it. A replay of a completed action does nothing. */
export async function runAction(
  services: FunctionServices,
  { id, moderatorId }: Pick<ModerationAction, "id" | "moderatorId">,
  describeChange: () => Promise<ModerationChange>,
): Promise<Record<string, never>> {
  const reference = getActionCollection(services.firestore).doc(id);
  // A transaction, because a double click sends the same id twice at once.
  const action = await services.firestore.runTransaction(
    async (transaction) => {
      const storedAction = (await transaction.get(reference)).data();
      if (storedAction) return storedAction;
      const newAction = {
        id,
        moderatorId,
        createdAt: services.clock.getTime(),
        change: await describeChange(),
        isCompleted: false,
      };
      transaction.create(reference, newAction);
      // Only a merge has several steps. Resuming another action could undo a later decision.
      if (newAction.change.type === "mergeProducts")
        addJob(
          services,
          transaction,
          getMergeJobCollection,
          { actionId: id },
          LEASE_DURATION_MS,
        );
      return newAction;
    },
  );
  if (!action.isCompleted) await completeAction(services, action);
  return {};
}

export function processMergeJob(
  services: FunctionServices,
  jobId: string,
): Promise<void> {
  return runJob(
    services,
    getMergeJobCollection,
    jobId,
    async ({ actionId }) => {
      const reference = getActionCollection(services.firestore).doc(actionId);
      const action = (await reference.get()).data();
      if (action && !action.isCompleted) await completeAction(services, action);
    },
  );
}
