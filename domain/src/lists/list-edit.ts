import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";
import { itemContentSchema, itemIdSchema, itemWriteSchema } from "./list-item";
import {
  listNameSchema,
  MAX_LIST_ITEM_COUNT,
  type ShoppingList,
} from "./shopping-list";

const itemIdsSchema = z.array(itemIdSchema).max(MAX_LIST_ITEM_COUNT);

const listChangeSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("create"),
    name: listNameSchema,
    items: z.array(itemContentSchema).max(MAX_LIST_ITEM_COUNT),
  }),
  z.object({ type: z.literal("rename"), name: listNameSchema }),
  z.object({
    type: z.literal("writeItems"),
    items: z.array(itemWriteSchema).max(MAX_LIST_ITEM_COUNT),
    removedItemIds: itemIdsSchema,
  }),
  z.object({
    type: z.literal("checkItems"),
    itemIds: itemIdsSchema,
    checked: z.boolean(),
  }),
  z.object({ type: z.literal("removeMember"), userId: idSchema }),
  z.object({ type: z.literal("leave") }),
  z.object({ type: z.literal("delete") }),
]);
export type ListChange = z.infer<typeof listChangeSchema>;

/** One change to one list: what the phone queues and the server applies. */
export const listEditSchema = z.object({
  id: idSchema,
  listId: idSchema,
  editedAt: timestampSchema,
  change: listChangeSchema,
});
export type ListEdit = z.infer<typeof listEditSchema>;

/** Returns a time after every write that the phone has seen, so that a slow clock does not lose its own edit. */
export function getEditTime(list: ShoppingList | null, now: number): number {
  if (!list) return now;
  const editTimes = [
    ...[...list.items, ...list.tombstones].map(({ editedAt }) => editedAt),
    ...list.items.map(({ checkedAt = 0 }) => checkedAt),
  ];
  return Math.max(now, Math.max(list.renamedAt, ...editTimes) + 1);
}
