import { AppError } from "@notinha/domain/errors";
import type {
  ModerationAction,
  ModerationChange,
} from "@notinha/domain/moderation/action";
import { milliseconds } from "date-fns";

import type { MaintenanceTask } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { applyChange } from "./apply-change";
import { getActionCollection } from "./collections";

/** Longer than a request can run. */
export const RESUME_DELAY_MS = milliseconds({ minutes: 5 });
const MAX_RESUMED_ACTION_COUNT = 10;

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
  await reference.update({ isCompleted: true });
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
      return newAction;
    },
  );
  if (!action.isCompleted) await completeAction(services, action);
  return {};
}

/** Only a merge has several steps. Resuming another action could undo a later decision. */
export const resumeMerges: MaintenanceTask = async (services) => {
  const { docs } = await getActionCollection(services.firestore)
    .where("isCompleted", "==", false)
    .where("change.type", "==", "mergeProducts")
    .limit(MAX_RESUMED_ACTION_COUNT)
    .get();
  const latestStartTime = services.clock.getTime() - RESUME_DELAY_MS;
  for (const action of docs.map((snapshot) => snapshot.data())) {
    if (action.createdAt <= latestStartTime)
      await completeAction(services, action);
  }
};
