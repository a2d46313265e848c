import { MAX_LIST_MEMBER_COUNT } from "@notinha/domain/lists/shopping-list";

import { setUpTestBackend } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  createInviteLink,
  readList,
  setMemberCount,
} from "@/test/support/list-backend";
import {
  buildCreateEdit,
  buildEdit,
  buildItem,
  LIST_ID,
} from "@/test/support/list-factories";

const backend = setUpTestBackend();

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
    await setMemberCount(backend, MAX_LIST_MEMBER_COUNT);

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
    await setMemberCount(backend, MAX_LIST_MEMBER_COUNT - 1);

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

    await expect(result).rejects.toMatchObject({ code: "inviteRevoked" });
  });

  test("a member who opens an invite does not use it up", async () => {
    const owner = await addListOwner(backend);
    const link = await createInviteLink(backend, owner);
    await backend.callOperation(owner, "acceptInvite", link);

    await backend.callOperation(await backend.addUser(), "acceptInvite", link);

    expect((await readList(backend))?.members).toHaveLength(2);
  });
});
