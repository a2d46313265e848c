import { addListEditor } from "@notinha/domain/lists/membership";
import {
  MAX_LIST_MEMBER_COUNT,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { range } from "es-toolkit";

import { setUpTestBackend } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  createInviteLink,
  readList,
} from "@/test/support/list-backend";
import {
  buildCreateEdit,
  buildEdit,
  buildItem,
  LIST_ID,
} from "@/test/support/list-factories";

import { getNotificationCollection } from "../../notifications/collections";
import { getInviteCollection, saveList } from "../collections";
import { deleteOldInvites } from "../delete-old-invites";

const backend = setUpTestBackend();

async function setMemberCount(memberCount: number): Promise<void> {
  const { firestore } = backend.services;
  const list = (await readList(backend)) as ShoppingList;
  const filledList = range(list.members.length, memberCount).reduce(
    (current, index) =>
      addListEditor(current, { id: `member-${index}`, displayName: "" }),
    list,
  );
  await firestore.runTransaction(async (transaction) =>
    saveList(firestore, transaction, filledList),
  );
}

async function readNotifications(): Promise<unknown[]> {
  const { docs } = await getNotificationCollection(
    backend.services.firestore,
  ).get();
  return docs.map((snapshot) => snapshot.data());
}

describe("creating", () => {
  test("the code is not stored", async () => {
    const { code } = await createInviteLink(
      backend,
      await addListOwner(backend),
    );

    const { docs } = await getInviteCollection(
      backend.services.firestore,
    ).get();

    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0]?.id, docs[0]?.data()])).not.toContain(code);
  });

  test("a stranger cannot invite", async () => {
    await addListOwner(backend);

    const result = createInviteLink(backend, await backend.addUser());

    await expect(result).rejects.toMatchObject({ code: "listUnavailable" });
  });

  test("a full list cannot invite", async () => {
    const owner = await addListOwner(backend);
    await setMemberCount(MAX_LIST_MEMBER_COUNT);

    await expect(createInviteLink(backend, owner)).rejects.toMatchObject({
      code: "listMemberLimitReached",
    });
  });

  test("an addressed invite notifies the account with that address", async () => {
    const owner = await addListOwner(backend);
    await backend.addUser({ id: "bruno" });

    const { code } = await createInviteLink(
      backend,
      owner,
      "Bruno@Example.com",
    );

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
      email: "nobody@example.com",
    });

    expect(response).toEqual({ code: expect.stringMatching(/^[0-9a-f]{32}$/) });
  });
});

describe("previewing", () => {
  test("a valid code shows who invites to which list", async () => {
    const owner = await addListOwner(backend, [buildItem("rice")]);
    const link = await createInviteLink(backend, owner);

    const invite = await backend.callOperation(
      await backend.addUser(),
      "getInvite",
      link,
    );

    expect(invite).toEqual({
      status: "valid",
      preview: {
        listName: "Compra do mês",
        inviterName: "Ana",
        memberCount: 1,
        itemCount: 1,
      },
    });
  });

  test("an unknown code reveals nothing about the list", async () => {
    await addListOwner(backend);

    const invite = await backend.callOperation(
      await backend.addUser(),
      "getInvite",
      { listId: LIST_ID, code: "unknown" },
    );

    expect(invite).toEqual({ status: "expired", preview: null });
  });

  test("a list that filled up after the invite is reported as full", async () => {
    const link = await createInviteLink(backend, await addListOwner(backend));
    await setMemberCount(MAX_LIST_MEMBER_COUNT);

    const { status } = await backend.callOperation(
      await backend.addUser(),
      "getInvite",
      link,
    );

    expect(status).toBe("full");
  });
});

describe("accepting", () => {
  test("the user joins as an editor", async () => {
    const member = await addListMember(backend, await addListOwner(backend));

    expect((await readList(backend))?.members[1]).toEqual({
      userId: member.id,
      displayName: "Bruno",
      role: "editor",
    });
  });

  test("a used code fails even for the member who used it", async () => {
    const link = await createInviteLink(backend, await addListOwner(backend));
    const member = await backend.addUser();
    await backend.callOperation(member, "acceptInvite", link);

    const result = backend.callOperation(member, "acceptInvite", link);

    await expect(result).rejects.toMatchObject({ code: "inviteUsed" });
  });

  test("of two users who redeem one code at once, exactly one joins", async () => {
    const link = await createInviteLink(backend, await addListOwner(backend));
    const users = [await backend.addUser(), await backend.addUser()];

    const results = await Promise.allSettled(
      users.map((user) => backend.callOperation(user, "acceptInvite", link)),
    );

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
      [{ reason: { code: "inviteUsed" } }],
    );
    expect((await readList(backend))?.members).toHaveLength(2);
  });

  test("of two concurrent invites for the last position, one is refused", async () => {
    const owner = await addListOwner(backend);
    const links = [
      await createInviteLink(backend, owner),
      await createInviteLink(backend, owner),
    ];
    await setMemberCount(MAX_LIST_MEMBER_COUNT - 1);

    const results = await Promise.allSettled(
      links.map(async (link) =>
        backend.callOperation(await backend.addUser(), "acceptInvite", link),
      ),
    );

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
      [{ reason: { code: "listMemberLimitReached" } }],
    );
  });

  test("a code expires after seven days", async () => {
    const link = await createInviteLink(backend, await addListOwner(backend));
    backend.setTime("2027-03-27T12:00:00-03:00");

    const result = backend.callOperation(
      await backend.addUser(),
      "acceptInvite",
      link,
    );

    await expect(result).rejects.toMatchObject({ code: "inviteExpired" });
  });

  test("a code does not open another list", async () => {
    const owner = await addListOwner(backend);
    const { code } = await createInviteLink(backend, owner);
    await backend.callOperation(
      owner,
      "editList",
      buildCreateEdit([], "other"),
    );

    const result = backend.callOperation(
      await backend.addUser(),
      "acceptInvite",
      { listId: "other", code },
    );

    await expect(result).rejects.toMatchObject({ code: "inviteExpired" });
  });

  test("a removed member cannot return with an own earlier invite", async () => {
    const owner = await addListOwner(backend);
    const editor = await addListMember(backend, owner);
    const link = await createInviteLink(backend, editor);
    await backend.callOperation(
      owner,
      "editList",
      buildEdit({ type: "removeMember", userId: editor.id }),
    );

    const result = backend.callOperation(editor, "acceptInvite", link);

    await expect(result).rejects.toMatchObject({ code: "inviteExpired" });
  });

  test("a member who opens an invite does not use it up", async () => {
    const owner = await addListOwner(backend);
    const link = await createInviteLink(backend, owner);
    await backend.callOperation(owner, "acceptInvite", link);

    await backend.callOperation(await backend.addUser(), "acceptInvite", link);

    expect((await readList(backend))?.members).toHaveLength(2);
  });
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
