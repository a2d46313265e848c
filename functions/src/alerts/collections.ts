import {
  type Alert,
  alertSchema,
  type AlertTarget,
  MAX_ALERT_COUNT,
} from "@notinha/domain/alerts/alert";
import { alertCooldownSchema } from "@notinha/domain/alerts/cooldown";
import type {
  DocumentReference,
  Firestore,
  Query,
} from "firebase-admin/firestore";

import { defineCollection } from "../core/collection";
import { createHashId } from "../core/hash";

export const getAlertCollection = defineCollection("alerts", alertSchema);

/** One document per user and product, so that the 24 h limit spans a user's alerts and outlives them. */
export const getAlertCooldownCollection = defineCollection(
  "alertCooldowns",
  alertCooldownSchema,
);

/** The id is derived, so that a user has one alert per product or list. */
export function getAlertReference(
  firestore: Firestore,
  userId: string,
  { type, id }: AlertTarget,
): DocumentReference<Alert> {
  return getAlertCollection(firestore).doc(
    createHashId("alert", userId, type, id),
  );
}

export function queryUserAlerts(
  firestore: Firestore,
  userId: string,
): Query<Alert> {
  return getAlertCollection(firestore)
    .where("userId", "==", userId)
    .limit(MAX_ALERT_COUNT);
}
