import fc from "fast-check";
import { sortBy } from "es-toolkit";

import {
  buildCreateEdit,
  buildEdit,
  buildItem,
  buildItems,
  buildList,
  buildRemoveEdit,
  buildWriteEdit,
  EDITOR,
  OWNER,
} from "@/test/support/list-factories";

import { applyListEdit } from "../apply-list-edit";
import { getEditTime, type ListEdit } from "../list-edit";
import { MAX_LIST_ITEM_COUNT, type ShoppingList } from "../shopping-list";
import { MAX_TOMBSTONE_COUNT } from "../write-items";

const NON_MEMBER = { id: "non-member", displayName: "Carla" };

function applyEdits(
  edits: ListEdit[],
  list = buildList(),
): ShoppingList | null {
  return edits.reduce<ShoppingList | null>(
    (current, edit) => applyListEdit(current, edit, EDITOR),
    list,
  );
}

describe("items", () => {
  test("the later edit wins although it arrives first", () => {
    const list = applyEdits([
      buildWriteEdit(buildItem("rice", { qty: 3 }), 2_000),
      buildWriteEdit(buildItem("rice", { qty: 2 }), 1_000),
    ]);

    expect(list?.items).toMatchObject([{ qty: 3 }]);
  });

  test("an older edit does not bring a removed item back", () => {
    const list = applyEdits([
      buildRemoveEdit("product:rice", 2_000),
      buildWriteEdit(buildItem("rice", { checked: true }), 1_000),
    ]);

    expect(list?.items).toEqual([]);
  });

  test("a removed item can be added again", () => {
    const list = applyEdits([
      buildRemoveEdit("product:rice", 1_000),
      buildWriteEdit(buildItem("rice"), 2_000),
    ]);

    expect(list).toMatchObject({
      items: [{ id: "product:rice" }],
      tombstones: [],
    });
  });

  test("a full list refuses another item", () => {
    const list = buildList(buildItems(MAX_LIST_ITEM_COUNT));

    expect(() => applyEdits([buildWriteEdit(buildItem("rice"))], list)).toThrow(
      expect.objectContaining({ code: "listItemLimitReached" }),
    );
  });

  test("a full list accepts the replacement of an item", () => {
    const list = buildList(buildItems(MAX_LIST_ITEM_COUNT));
    const edit = buildEdit({
      type: "writeItems",
      items: [buildItem("rice")],
      removedItemIds: ["product:product-0"],
    });

    expect(applyEdits([edit], list)?.items.at(-1)?.id).toBe("product:rice");
  });

  test("only the latest tombstones are kept", () => {
    const edits = Array.from({ length: MAX_TOMBSTONE_COUNT + 1 }, (_, index) =>
      buildRemoveEdit(`product:${index}`, index),
    );

    const tombstones = applyEdits(edits)?.tombstones;

    expect(tombstones).toHaveLength(MAX_TOMBSTONE_COUNT);
    expect(tombstones?.[0]?.id).toBe("product:1");
  });

  test("an edit from a slow clock wins over the write that the phone has seen", () => {
    const list = applyEdits([buildWriteEdit(buildItem("rice"), 9_000)]);
    const item = buildItem("rice", { checked: true });

    const edit = buildWriteEdit(item, getEditTime(list, 1_000));

    expect(applyListEdit(list, edit, EDITOR)?.items[0]?.checked).toBe(true);
  });

  test("edits with distinct times give the same list in any order", () => {
    const editsArbitrary = fc
      .array(
        fc.record({
          productId: fc.constantFrom("rice", "beans", "milk"),
          qty: fc.option(fc.integer({ min: 1, max: 9 })),
        }),
      )
      .map((actions) =>
        actions.map(({ productId, qty }, index) =>
          qty === null
            ? buildRemoveEdit(`product:${productId}`, index + 1)
            : buildWriteEdit(buildItem(productId, { qty }), index + 1),
        ),
      );
    const ordersArbitrary = editsArbitrary.chain((edits) =>
      fc.tuple(
        fc.constant(edits),
        fc.shuffledSubarray(edits, { minLength: edits.length }),
      ),
    );
    const getItems = (edits: ListEdit[]) =>
      sortBy(applyEdits(edits)?.items ?? [], ["id"]);

    fc.assert(
      fc.property(ordersArbitrary, ([edits, shuffledEdits]) => {
        expect(getItems(shuffledEdits)).toEqual(getItems(edits));
      }),
      { seed: 6 },
    );
  });
});

describe("the list", () => {
  test("its creator is the owner", () => {
    expect(applyListEdit(null, buildCreateEdit(), OWNER)?.members).toEqual([
      { userId: OWNER.id, displayName: "Ana", role: "owner" },
    ]);
  });

  test("a replayed creation keeps the items added since", () => {
    const list = buildList([buildItem("rice")]);

    expect(applyListEdit(list, buildCreateEdit(), OWNER)?.items).toHaveLength(
      1,
    );
  });

  test("a replayed edit returns the same list", () => {
    const edit = buildWriteEdit(buildItem("rice"));
    const list = applyEdits([edit]);

    expect(applyListEdit(list, edit, EDITOR)).toBe(list);
  });

  test("the later name wins although it arrives first", () => {
    const list = applyEdits([
      buildEdit({ type: "rename", name: "Churrasco" }, 2_000),
      buildEdit({ type: "rename", name: "Feira" }, 1_000),
    ]);

    expect(list?.name).toBe("Churrasco");
  });

  test("an edit refreshes its author's name", () => {
    const editor = { ...EDITOR, displayName: "Bruno Lima" };

    const list = applyListEdit(
      buildList(),
      buildWriteEdit(buildItem("rice")),
      editor,
    );

    expect(list?.members[1]?.displayName).toBe("Bruno Lima");
  });
});

describe("roles", () => {
  test.each([
    ["an editor deletes the list", EDITOR, { type: "delete" }],
    [
      "an editor removes a member",
      EDITOR,
      { type: "removeMember", userId: EDITOR.id },
    ],
    ["the owner leaves", OWNER, { type: "leave" }],
  ] as const)("it is forbidden that %s", (_title, user, change) => {
    expect(() => applyListEdit(buildList(), buildEdit(change), user)).toThrow(
      expect.objectContaining({ code: "forbidden" }),
    );
  });

  test("a non-member cannot take a list over by creating its id", () => {
    expect(() =>
      applyListEdit(buildList(), buildCreateEdit(), NON_MEMBER),
    ).toThrow(expect.objectContaining({ code: "listUnavailable" }));
  });

  test("a non-member's deletion changes nothing", () => {
    const list = buildList();

    expect(applyListEdit(list, buildEdit({ type: "delete" }), NON_MEMBER)).toBe(
      list,
    );
  });

  test("an editor can leave", () => {
    const list = applyEdits([buildEdit({ type: "leave" })]);

    expect(list?.members).toMatchObject([{ userId: OWNER.id }]);
  });
});
