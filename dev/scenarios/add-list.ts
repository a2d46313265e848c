import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { createFreeTextSubject } from "@notinha/domain/lists/free-text";
import {
  createProductSubject,
  type ItemContent,
} from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { FunctionServices } from "@notinha/functions/core/services";
import { editList } from "@notinha/functions/lists/edit-list";

export function createItem(product: ProductSummary, qty = 1): ItemContent {
  return { subject: createProductSubject(product), qty, checked: false };
}

export function createNote(text: string): ItemContent {
  return { subject: createFreeTextSubject(text), qty: 1, checked: false };
}

/** Returns the list's id. */
export async function addList(
  services: FunctionServices,
  owner: User,
  name: string,
  items: ItemContent[],
): Promise<string> {
  const listId = randomUUID();
  await editList(services, owner, {
    id: randomUUID(),
    listId,
    editedAt: services.clock.getTime(),
    change: { type: "create", name, items },
  });
  return listId;
}
