import type { User } from "@notinha/domain/accounts/user";
import { applyListEdit } from "@notinha/domain/lists/apply-list-edit";
import type { ListEdit } from "@notinha/domain/lists/list-edit";
import { requireListCapacity } from "@notinha/domain/lists/membership";
import type { listOperations } from "@notinha/domain/lists/operations";
import {
  advanceRevision,
  isListMember,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { isEqual } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { syncListAlerts } from "./list-alerts";
import type { OperationHandler } from "../core/feature";
import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { countUserLists, getListCollection, saveList } from "./collections";
import { excludeFromInvites } from "./open-invites";

/** The same object twice means that there was nothing to write. */
type EditResult = { before: ShoppingList | null; after: ShoppingList | null };

async function writeEdit(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  user: User,
  edit: ListEdit,
): Promise<EditResult> {
  const reference = getListCollection(firestore).doc(edit.listId);
  const before = (await transaction.get(reference)).data() ?? null;
  const now = clock.getTime();
  // Without the cap, a phone whose clock runs ahead would win every later conflict.
  const editedAt = Math.min(edit.editedAt, now);
  const after = applyListEdit(before, { ...edit, editedAt }, user);
  if (after === before) return { before, after };

  if (!before) {
    await requireUser(firestore, user.id, transaction);
    requireListCapacity(await countUserLists(firestore, transaction, user.id));
  }
  if (edit.change.type === "removeMember") {
    const member = { listId: edit.listId, userId: edit.change.userId };
    await excludeFromInvites(firestore, transaction, member, now);
  }
  if (after) saveList(firestore, transaction, advanceRevision(after, now));
  else transaction.delete(reference);
  return { before, after };
}

function getRevision({ before, after }: EditResult, user: User): number | null {
  if (after !== before) return (before?.revision ?? 0) + 1;
  return before && isListMember(before, user.id) ? before.revision : null;
}

/** Checking an item, the most frequent edit, changes no alert. A replay may follow a synchronisation that failed. */
function affectsAlerts({ before, after }: EditResult): boolean {
  const getWatchedFields = (list: ShoppingList | null): unknown =>
    list && [list.name, list.members.length, list.items.map(({ id }) => id)];
  return (
    after === before ||
    !isEqual(getWatchedFields(before), getWatchedFields(after))
  );
}

export const editList: OperationHandler<
  typeof listOperations.editList
> = async (services, user, edit) => {
  const result = await services.firestore.runTransaction((transaction) =>
    writeEdit(services, transaction, user, edit),
  );
  if (affectsAlerts(result)) await syncListAlerts(services, edit.listId);
  return { revision: getRevision(result, user) };
};
