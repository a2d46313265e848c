import { setUpTestBackend } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  createInviteLink,
  readList,
} from "@/test/support/list-backend";
import { buildItem, LIST_ID } from "@/test/support/list-factories";

import { getNotificationCollection } from "../../notifications/collections";
import { getInviteCollection } from "../collections";
import { deleteUserLists } from "../delete-user-lists";
import { exportUserLists } from "../export-user-lists";

const backend = setUpTestBackend();

test("deletion removes a list that the user owns", async () => {
  const owner = await addListOwner(backend);

  await deleteUserLists(backend.services, owner.id);

  expect(await readList(backend)).toBeUndefined();
});

test("deletion leaves no name or id in another user's list", async () => {
  const owner = await addListOwner(backend);
  const editor = await addListMember(backend, owner);

  await deleteUserLists(backend.services, editor.id);

  const list = await readList(backend);
  expect(list).toMatchObject({ memberIds: [owner.id] });
  expect(JSON.stringify(list)).not.toMatch(new RegExp(`${editor.id}|Bruno`));
});

test("deletion removes the user's invites and their notifications", async () => {
  const { firestore } = backend.services;
  const editor = await addListMember(backend, await addListOwner(backend));
  await backend.addUser({ id: "carla" });
  await createInviteLink(backend, editor, "carla@example.com");

  await deleteUserLists(backend.services, editor.id);

  expect((await getInviteCollection(firestore).get()).size).toBe(0);
  expect((await getNotificationCollection(firestore).get()).size).toBe(0);
});

test("a repeated deletion changes nothing", async () => {
  const editor = await addListMember(backend, await addListOwner(backend));
  await deleteUserLists(backend.services, editor.id);
  const expectedList = await readList(backend);

  await deleteUserLists(backend.services, editor.id);

  expect(await readList(backend)).toEqual(expectedList);
});

test("the export has the user's lists and invites, without other members", async () => {
  const owner = await addListOwner(backend, [buildItem("rice")]);
  const editor = await addListMember(backend, owner);

  const exported = await exportUserLists(backend.services, editor.id);

  expect(exported).toMatchObject({
    lists: [{ id: LIST_ID, role: "editor", items: [{ id: "product:rice" }] }],
    invites: [{ listId: LIST_ID, direction: "accepted" }],
  });
  expect(JSON.stringify(exported)).not.toContain(owner.id);
});
