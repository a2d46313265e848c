import { applyListEdit } from "@notinha/domain/lists/apply-list-edit";
import { requireListCapacity } from "@notinha/domain/lists/membership";
import type { listOperations } from "@notinha/domain/lists/operations";
import {
  advanceRevision,
  isListMember,
} from "@notinha/domain/lists/shopping-list";

import type { OperationHandler } from "../core/feature";
import { requireUser } from "../core/require-user";
import { countUserLists, getListCollection, saveList } from "./collections";

export const editList: OperationHandler<
  typeof listOperations.editList
> = async (services, user, edit) => {
  const { firestore, clock } = services;
  const reference = getListCollection(firestore).doc(edit.listId);

  const revision = await firestore.runTransaction(async (transaction) => {
    const list = (await transaction.get(reference)).data() ?? null;
    const now = clock.getTime();
    // Without the cap, a phone whose clock runs ahead would win every later conflict.
    const cappedEdit = { ...edit, editedAt: Math.min(edit.editedAt, now) };
    const editedList = applyListEdit(list, cappedEdit, user);

    if (editedList === list)
      return list && isListMember(list, user.id) ? list.revision : null;
    if (!list) {
      await requireUser(firestore, user.id, transaction);
      requireListCapacity(
        await countUserLists(firestore, transaction, user.id),
      );
    }
    if (editedList)
      saveList(firestore, transaction, advanceRevision(editedList, now));
    else transaction.delete(reference);
    return (list?.revision ?? 0) + 1;
  });
  return { revision };
};
