import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";
import { getItemId, itemContentSchema, itemIdSchema } from "./list-item";
import { createListTextSchema } from "./stored-text";

export const MAX_LIST_ITEM_COUNT = 200;
export const MAX_LIST_MEMBER_COUNT = 10;
export const MAX_LIST_NAME_LENGTH = 60;
/** Own and shared lists together. The app keeps all of them on the device. */
export const MAX_USER_LIST_COUNT = 50;

export const listNameSchema = createListTextSchema(MAX_LIST_NAME_LENGTH);

const listItemSchema = itemContentSchema.extend({
  id: itemIdSchema,
  editedAt: timestampSchema,
  /** When `checked` was written. Without it, `editedAt` says. */
  checkedAt: timestampSchema.optional(),
  /** The member who put the item in the cart. */
  checkedBy: idSchema.nullable().optional(),
});
export type ListItem = z.infer<typeof listItemSchema>;

const listMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(["owner", "editor"]),
});
export type ListMember = z.infer<typeof listMemberSchema>;

/** `lists/{id}`: a list with its members and items. */
export const shoppingListSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: listNameSchema,
  renamedAt: timestampSchema,
  members: z.array(listMemberSchema),
  /** The ids are derived again, because version 1 gave free text others. */
  items: z.array(
    listItemSchema.overwrite((item) => ({
      ...item,
      id: getItemId(item.subject),
    })),
  ),
  /** Removed items, which keep an older edit from bringing them back. */
  tombstones: z.array(listItemSchema.pick({ id: true, editedAt: true })),
  /** The latest applied edits, so that a replay changes nothing. */
  recentEditIds: z.array(idSchema),
  /** Grows by one with every write. */
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ShoppingList = z.infer<typeof shoppingListSchema>;

export function isListMember(list: ShoppingList, userId: string): boolean {
  return list.members.some((member) => member.userId === userId);
}

export function advanceRevision(list: ShoppingList, now: number): ShoppingList {
  return { ...list, revision: list.revision + 1, updatedAt: now };
}
