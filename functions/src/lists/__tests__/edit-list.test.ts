import {
  MAX_LIST_ITEM_COUNT,
  MAX_USER_LIST_COUNT,
} from "@notinha/domain/lists/shopping-list";
import { range } from "es-toolkit";

import { setUpTestBackend, TEST_TIME } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  readList,
} from "@/test/support/list-backend";
import {
  buildCreateEdit,
  buildEdit,
  buildItem,
  buildItems,
  buildList,
  buildWriteEdit,
  OWNER,
} from "@/test/support/list-factories";

import { saveList } from "../collections";

const backend = setUpTestBackend();
const ONE_DAY_AHEAD = TEST_TIME + 24 * 60 * 60_000;

test("an editor's item is stored with the returned revision", async () => {
  const editor = await addListMember(backend, await addListOwner(backend));

  const { revision } = await backend.callOperation(
    editor,
    "editList",
    buildWriteEdit(buildItem("rice")),
  );

  expect(await readList(backend)).toMatchObject({
    revision,
    items: [{ id: "product:rice" }],
  });
});

test("an edit time in the future is capped at the server's time", async () => {
  const owner = await addListOwner(backend);

  await backend.callOperation(
    owner,
    "editList",
    buildWriteEdit(buildItem("rice"), ONE_DAY_AHEAD),
  );

  expect((await readList(backend))?.items[0]?.editedAt).toBe(TEST_TIME);
});

test("the replay of a capped edit does not undo a later edit", async () => {
  const owner = await addListOwner(backend);
  const firstEdit = buildWriteEdit(buildItem("rice"), ONE_DAY_AHEAD);
  const laterEdit = buildWriteEdit(buildItem("rice", { qty: 2 }), TEST_TIME);
  await backend.callOperation(owner, "editList", firstEdit);
  await backend.callOperation(owner, "editList", laterEdit);
  backend.setTime("2027-03-20T12:05:00-03:00");

  await backend.callOperation(owner, "editList", firstEdit);

  expect((await readList(backend))?.items[0]?.qty).toBe(2);
});

test("a removed member cannot edit", async () => {
  const owner = await addListOwner(backend);
  const editor = await addListMember(backend, owner);
  await backend.callOperation(
    owner,
    "editList",
    buildEdit({ type: "removeMember", userId: editor.id }),
  );

  const result = backend.callOperation(
    editor,
    "editList",
    buildWriteEdit(buildItem("rice")),
  );

  await expect(result).rejects.toMatchObject({ code: "listUnavailable" });
});

test("of two concurrent items for the last position, one is refused", async () => {
  const owner = await addListOwner(
    backend,
    buildItems(MAX_LIST_ITEM_COUNT - 1),
  );
  const editor = await addListMember(backend, owner);

  const results = await Promise.allSettled([
    backend.callOperation(owner, "editList", buildWriteEdit(buildItem("a"))),
    backend.callOperation(editor, "editList", buildWriteEdit(buildItem("b"))),
  ]);

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { code: "listItemLimitReached" } },
  ]);
  expect((await readList(backend))?.items).toHaveLength(MAX_LIST_ITEM_COUNT);
});

test("a replayed deletion succeeds", async () => {
  const owner = await addListOwner(backend);
  const edit = buildEdit({ type: "delete" });
  await backend.callOperation(owner, "editList", edit);

  const result = await backend.callOperation(owner, "editList", edit);

  expect(result).toEqual({ revision: null });
  expect(await readList(backend)).toBeUndefined();
});

test("a user at the list limit cannot create another", async () => {
  const { firestore } = backend.services;
  const owner = await backend.addUser(OWNER);
  await firestore.runTransaction(async (transaction) => {
    for (const index of range(MAX_USER_LIST_COUNT))
      saveList(firestore, transaction, { ...buildList(), id: `list-${index}` });
  });

  const result = backend.callOperation(owner, "editList", buildCreateEdit());

  await expect(result).rejects.toMatchObject({ code: "listLimitReached" });
});

test("text with a lone surrogate is invalid input", async () => {
  const owner = await addListOwner(backend);

  const result = backend.callOperation(
    owner,
    "editList",
    buildEdit({ type: "rename", name: "Feira \ud83c" }),
  );

  await expect(result).rejects.toMatchObject({ code: "invalidInput" });
});
