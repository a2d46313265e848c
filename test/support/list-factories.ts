import { randomUUID } from "node:crypto";

import { applyListEdit } from "@notinha/domain/lists/apply-list-edit";
import type { ListChange, ListEdit } from "@notinha/domain/lists/list-edit";
import type {
  AnyBrandSubject,
  ItemContent,
  ProductSubject,
} from "@notinha/domain/lists/list-item";
import { addListEditor } from "@notinha/domain/lists/membership";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { range } from "es-toolkit";

export const LIST_ID = "monthly-list";
export const OWNER = { id: "owner", displayName: "Ana" };
export const EDITOR = { id: "editor", displayName: "Bruno" };

export function buildProductSubject(productId: string): ProductSubject {
  return {
    type: "product",
    productId,
    name: productId,
    category: "pantry",
    unit: "un",
  };
}

export function buildKindSubject(
  kind: string,
  overrides: Partial<AnyBrandSubject> = {},
): AnyBrandSubject {
  return {
    type: "anyBrand",
    kind,
    size: null,
    unit: "un",
    category: "pantry",
    ...overrides,
  };
}

export function buildItem(
  productId: string,
  overrides: Partial<ItemContent> = {},
): ItemContent {
  return {
    subject: buildProductSubject(productId),
    qty: 1,
    checked: false,
    ...overrides,
  };
}

export function buildItems(itemCount: number): ItemContent[] {
  return range(itemCount).map((index) => buildItem(`product-${index}`));
}

export function buildFreeTextItem(freeText: string): ItemContent {
  return {
    subject: { type: "freeText", freeText, category: "other", unit: "un" },
    qty: 1,
    checked: false,
  };
}

export function buildEdit(
  change: ListChange,
  editedAt = 1_000,
  listId = LIST_ID,
): ListEdit {
  return { id: randomUUID(), listId, editedAt, change };
}

export function buildCreateEdit(
  items: ItemContent[] = [],
  listId = LIST_ID,
): ListEdit {
  return buildEdit({ type: "create", name: "Compra do mês", items }, 0, listId);
}

export function buildWriteEdit(item: ItemContent, editedAt?: number): ListEdit {
  return buildEdit(
    { type: "writeItems", items: [item], removedItemIds: [] },
    editedAt,
  );
}

export function buildRemoveEdit(itemId: string, editedAt?: number): ListEdit {
  return buildEdit(
    { type: "writeItems", items: [], removedItemIds: [itemId] },
    editedAt,
  );
}

/** A list of `OWNER` that is shared with `EDITOR`. */
export function buildList(items: ItemContent[] = []): ShoppingList {
  const list = applyListEdit(null, buildCreateEdit(items), OWNER);
  if (!list) throw new Error("A create edit returned no list");
  return addListEditor({ ...list, revision: 1 }, EDITOR);
}
