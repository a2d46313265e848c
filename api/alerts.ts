import {
  type Alert,
  alertSchema,
  MAX_ALERT_COUNT,
} from "@notinha/domain/alerts/alert";
import { collection, limit, orderBy, query, where } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { createQuerySubscription, type Subscription } from "./subscriptions";

export function createAlertsSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<Alert[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "alerts"),
      where("userId", "==", userId),
      orderBy("createdAt", "desc"),
      limit(MAX_ALERT_COUNT),
    ),
    alertSchema,
  );
}
