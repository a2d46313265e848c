import {
  type Alert,
  type AlertTargetFields,
  MAX_ALERT_COUNT,
} from "@notinha/domain/alerts/alert";
import { AppError } from "@notinha/domain/errors";
import type { Transaction } from "firebase-admin/firestore";

import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { getAlertLocation } from "./alert-location";
import { queryUserAlerts, getAlertReference } from "./collections";

/** Creates the user's alert for `fields.target`, or replaces the existing one, which stays paused unless `fields.active` is set. */
export async function saveAlert(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  userId: string,
  fields: AlertTargetFields & Pick<Alert, "condition"> & { active?: true },
): Promise<void> {
  const user = await requireUser(firestore, userId, transaction);
  const reference = getAlertReference(firestore, userId, fields.target);
  const existing = (await transaction.get(reference)).data();
  if (!existing) {
    const alertCount = await transaction.get(
      queryUserAlerts(firestore, userId).count(),
    );
    if (alertCount.data().count >= MAX_ALERT_COUNT)
      throw new AppError(
        "alertLimitReached",
        `A user has at most ${MAX_ALERT_COUNT} alerts`,
      );
  }
  transaction.set(reference, {
    ...fields,
    ...getAlertLocation(user),
    id: reference.id,
    userId,
    active: fields.active ?? existing?.active ?? true,
    createdAt: existing?.createdAt ?? clock.getTime(),
    lastNotifiedAt: existing?.lastNotifiedAt ?? null,
  });
}
