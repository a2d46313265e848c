import {
  MAX_USER_LIST_COUNT,
  type ShoppingList,
  shoppingListSchema,
} from "@notinha/domain/lists/shopping-list";
import { collection, limit, query, where } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { createQuerySubscription, type Subscription } from "./subscriptions";

export function createListsSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<ShoppingList[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "lists"),
      where("memberIds", "array-contains", userId),
      limit(MAX_USER_LIST_COUNT),
    ),
    shoppingListSchema,
  );
}
