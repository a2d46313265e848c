import {
  type User,
  userSchema,
  type UserSettings,
} from "@notinha/domain/accounts/user";
import { doc, updateDoc } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { runRequest } from "./request";
import { createDocumentSubscription, type Subscription } from "./subscriptions";

export function createProfileSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<User | null> {
  return createDocumentSubscription(
    doc(firestore, "users", userId),
    userSchema,
  );
}

export function saveSettings(
  firebase: FirebaseClient,
  userId: string,
  changes: Partial<UserSettings>,
): Promise<void> {
  return runRequest(firebase, () =>
    updateDoc(doc(firebase.firestore, "users", userId), changes),
  );
}
