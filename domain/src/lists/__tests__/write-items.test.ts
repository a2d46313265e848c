import {
  buildEdit,
  buildFreeTextItem,
  buildItem,
  buildList,
  buildProductSubject,
  buildRemoveEdit,
  buildWriteEdit,
  EDITOR,
  OWNER,
} from "@/test/support/list-factories";

import { applyListEdit } from "../apply-list-edit";
import type { ListEdit } from "../list-edit";
import { type ShoppingList, shoppingListSchema } from "../shopping-list";

const MILK_ID = "product:milk";

function buildCheckEdit(editedAt: number): ListEdit {
  return buildEdit(
    { type: "checkItems", itemIds: [MILK_ID], checked: true },
    editedAt,
  );
}

function buildQuantityEdit(editedAt: number): ListEdit {
  const items = [{ subject: buildProductSubject("milk"), qty: 6 }];
  return buildEdit({ type: "writeItems", items, removedItemIds: [] }, editedAt);
}

function applyEdits(list: ShoppingList, edits: ListEdit[]): ShoppingList {
  return edits.reduce(
    (current, edit) => applyListEdit(current, edit, EDITOR) as ShoppingList,
    list,
  );
}

describe.each([
  ["before", 1_000, 2_000],
  ["after", 2_000, 1_000],
])("a check made %s another member's edit", (_order, checkedAt, editedAt) => {
  const check = buildCheckEdit(checkedAt);

  test("keeps the new quantity, whichever arrives first", () => {
    const list = buildList([buildItem("milk")]);
    const edits = [check, buildQuantityEdit(editedAt)];

    for (const arrivals of [edits, edits.toReversed()])
      expect(applyEdits(list, arrivals).items).toMatchObject([
        { qty: 6, checked: true },
      ]);
  });

  test("does not undo a removal, whichever arrives first", () => {
    const list = buildList([buildItem("milk")]);
    const edits = [check, buildRemoveEdit(MILK_ID, editedAt)];

    for (const arrivals of [edits, edits.toReversed()])
      expect(applyEdits(list, arrivals).items).toEqual([]);
  });
});

test("a removed member is no longer named on the items that they checked", () => {
  const list = applyEdits(buildList([buildItem("milk")]), [
    buildCheckEdit(1_000),
  ]);

  const result = applyListEdit(
    list,
    buildEdit({ type: "removeMember", userId: EDITOR.id }),
    OWNER,
  );

  expect(result?.items).toMatchObject([{ checked: true, checkedBy: null }]);
});

describe("a version 1 list", () => {
  const APPLE = buildFreeTextItem("Maçã");

  function openList(fields: object): ShoppingList {
    return shoppingListSchema.parse({ ...buildList(), ...fields });
  }

  function openAppleList(): ShoppingList {
    return openList({
      items: [{ ...APPLE, id: "freeText:maca", editedAt: 0 }],
    });
  }

  test("takes a queued write of its free text in the same row", () => {
    const list = applyEdits(openAppleList(), [
      buildWriteEdit({ ...APPLE, checked: true }),
    ]);

    expect(list.items).toMatchObject([{ checked: true }]);
  });

  test("takes a queued removal of its free text", () => {
    const list = applyEdits(openAppleList(), [
      buildRemoveEdit("freeText:maca"),
    ]);

    expect(list.items).toEqual([]);
  });

  test("refuses a write that is older than a free text's tombstone", () => {
    const list = openList({
      tombstones: [{ id: "freeText:maca", editedAt: 2_000 }],
    });

    expect(applyEdits(list, [buildWriteEdit(APPLE, 1_000)]).items).toEqual([]);
  });

  test("opens although its name is invisible", () => {
    expect(openList({ name: "\u200b" }).name).toBe("…");
  });
});
