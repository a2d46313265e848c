import { randomUUID } from "node:crypto";

import { MAX_LIST_MEMBER_COUNT } from "@notinha/domain/lists/shopping-list";

import { setUpTestBackend } from "@/test/support/backend";
import {
  addListOwner,
  createInviteLink,
  setMemberCount,
} from "@/test/support/list-backend";
import { LIST_ID } from "@/test/support/list-factories";

import { getNotificationCollection } from "../../notifications/collections";
import { getInviteCollection } from "../collections";
import { deleteOldInvites } from "../delete-old-invites";

const backend = setUpTestBackend();

async function readNotifications(): Promise<unknown[]> {
  const { docs } = await getNotificationCollection(
    backend.services.firestore,
  ).get();
  return docs.map((snapshot) => snapshot.data());
}

test("the code is not stored", async () => {
  const { code } = await createInviteLink(backend, await addListOwner(backend));

  const { docs } = await getInviteCollection(backend.services.firestore).get();

  expect(docs).toHaveLength(1);
  expect(JSON.stringify([docs[0]?.id, docs[0]?.data()])).not.toContain(code);
});

test("a non-member cannot invite", async () => {
  await addListOwner(backend);

  const result = createInviteLink(backend, await backend.addUser());

  await expect(result).rejects.toMatchObject({ code: "listUnavailable" });
});

test("a full list cannot invite", async () => {
  const owner = await addListOwner(backend);
  await setMemberCount(backend, MAX_LIST_MEMBER_COUNT);

  await expect(createInviteLink(backend, owner)).rejects.toMatchObject({
    code: "listMemberLimitReached",
  });
});

test("an addressed invite notifies the account with that address", async () => {
  const owner = await addListOwner(backend);
  await backend.addUser({ id: "bruno" });

  const { code } = await createInviteLink(backend, owner, "Bruno@Example.com");

  expect(await readNotifications()).toMatchObject([
    { userId: "bruno", targetId: LIST_ID, inviteCode: code },
  ]);
});

test("an account whose address is unverified is not notified", async () => {
  const owner = await addListOwner(backend);
  await backend.addUser({ id: "bruno" });
  await backend.services.auth.updateUser("bruno", { emailVerified: false });

  await createInviteLink(backend, owner, "bruno@example.com");

  expect(await readNotifications()).toEqual([]);
});

test("an unknown address gets the same response as a known one", async () => {
  const owner = await addListOwner(backend);

  const response = await backend.callOperation(owner, "createInvite", {
    listId: LIST_ID,
    code: randomUUID(),
    email: "nobody@example.com",
  });

  expect(response).toEqual({});
});

test("a replayed request creates one invite and one notification", async () => {
  const owner = await addListOwner(backend);
  await backend.addUser({ id: "bruno" });
  const email = "bruno@example.com";
  const link = await createInviteLink(backend, owner, email);

  await backend.callOperation(owner, "createInvite", { ...link, email });

  expect(
    await getInviteCollection(backend.services.firestore).listDocuments(),
  ).toHaveLength(1);
  expect(await readNotifications()).toHaveLength(1);
});

test("a replayed request leaves a used code used", async () => {
  const owner = await addListOwner(backend);
  const link = await createInviteLink(backend, owner);
  await backend.callOperation(await backend.addUser(), "acceptInvite", link);

  await backend.callOperation(owner, "createInvite", { ...link, email: null });

  expect(
    await backend.callOperation(await backend.addUser(), "getInvite", link),
  ).toMatchObject({ status: "used" });
});

test("maintenance deletes only the invites older than 90 days", async () => {
  const owner = await addListOwner(backend);
  await createInviteLink(backend, owner);
  backend.setTime("2027-06-19T12:00:00-03:00");
  await createInviteLink(backend, owner);

  await deleteOldInvites(backend.services);

  const { docs } = await getInviteCollection(backend.services.firestore).get();
  expect(docs.map((snapshot) => snapshot.data().createdAt)).toEqual([
    backend.services.clock.getTime(),
  ]);
});
