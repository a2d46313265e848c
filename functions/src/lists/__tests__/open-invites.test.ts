import type { User } from "@notinha/domain/accounts/user";

import { setUpTestBackend } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  createInviteLink,
} from "@/test/support/list-backend";
import { buildEdit, LIST_ID } from "@/test/support/list-factories";

import { getInviteCollection } from "../collections";
import { deleteOldInvites } from "../delete-old-invites";
import { deleteUserLists } from "../delete-user-lists";

const backend = setUpTestBackend();

async function listOpenInvites(user: User) {
  return (
    await backend.callOperation(user, "listOpenInvites", { listId: LIST_ID })
  ).invites;
}

async function readStoredInvites(): Promise<string> {
  const { docs } = await getInviteCollection(backend.services.firestore).get();
  return JSON.stringify(docs.map((snapshot) => snapshot.data()));
}

describe("after a member is removed, a spare invite", () => {
  async function removeInvitedMember() {
    const owner = await addListOwner(backend);
    const spareLink = await createInviteLink(backend, owner);
    const member = await addListMember(backend, owner);
    await backend.callOperation(
      owner,
      "editList",
      buildEdit({ type: "removeMember", userId: member.id }),
    );
    return { owner, member, spareLink };
  }

  test("refuses that member", async () => {
    const { member, spareLink } = await removeInvitedMember();

    const result = backend.callOperation(member, "acceptInvite", spareLink);

    await expect(result).rejects.toMatchObject({ code: "inviteRevoked" });
  });

  test("still admits another user", async () => {
    const { spareLink } = await removeInvitedMember();

    const invite = await backend.callOperation(
      await backend.addUser(),
      "getInvite",
      spareLink,
    );

    expect(invite.status).toBe("valid");
  });

  test("does not keep a new invite from admitting that member", async () => {
    const { owner, member } = await removeInvitedMember();

    const invite = await backend.callOperation(
      member,
      "getInvite",
      await createInviteLink(backend, owner),
    );

    expect(invite.status).toBe("valid");
  });

  test("removes that member's id when the account is deleted", async () => {
    const { member } = await removeInvitedMember();

    await deleteUserLists(backend.services, member.id);

    expect(await readStoredInvites()).not.toContain(member.id);
  });
});

test("the owner sees every open invite, and an editor only their own", async () => {
  const owner = await addListOwner(backend);
  const editor = await addListMember(backend, owner);
  await createInviteLink(backend, owner);
  await createInviteLink(backend, editor, "rita@example.com");

  expect(await listOpenInvites(owner)).toHaveLength(2);
  expect(await listOpenInvites(editor)).toMatchObject([
    { email: "rita@example.com" },
  ]);
});

test("a revoked invite is refused", async () => {
  const owner = await addListOwner(backend);
  const link = await createInviteLink(backend, owner);
  const [{ id: inviteId }] = await listOpenInvites(owner);
  await backend.callOperation(owner, "revokeInvite", {
    listId: LIST_ID,
    inviteId,
  });

  const result = backend.callOperation(
    await backend.addUser(),
    "acceptInvite",
    link,
  );

  await expect(result).rejects.toMatchObject({ code: "inviteRevoked" });
});

test("an invite to a deleted list says so", async () => {
  const owner = await addListOwner(backend);
  const link = await createInviteLink(backend, owner);
  await backend.callOperation(owner, "editList", buildEdit({ type: "delete" }));

  const invite = await backend.callOperation(
    await backend.addUser(),
    "getInvite",
    link,
  );

  expect(invite).toEqual({ status: "listDeleted", preview: null });
});

describe("an invite to an address without an account", () => {
  const EMAIL = "rita@example.com";

  async function inviteRita() {
    return createInviteLink(backend, await addListOwner(backend), EMAIL);
  }

  test("mails the link", async () => {
    const { code } = await inviteRita();

    expect(backend.sentMail).toMatchObject([
      {
        to: EMAIL,
        text: expect.stringContaining(
          `https://notinha.example/list/${LIST_ID}?invite=${code}`,
        ),
      },
    ]);
  });

  test("fails when the mail is not sent", async () => {
    jest
      .spyOn(backend.services.mailSender, "sendMail")
      .mockRejectedValueOnce(new Error("SMTP timeout"));

    await expect(inviteRita()).rejects.toMatchObject({
      code: "inviteDeliveryFailed",
    });
  });

  test("waits for the account", async () => {
    const link = await inviteRita();
    const rita = await backend.addUser({ id: "rita" });

    const { invites } = await backend.callOperation(
      rita,
      "listReceivedInvites",
      { links: [] },
    );

    expect(invites).toMatchObject([
      { ...link, preview: { inviterName: "Ana" } },
    ]);
  });

  test("is hidden from an account that has not verified the address", async () => {
    await inviteRita();
    const rita = await backend.addUser({ id: "rita" });
    await backend.services.auth.updateUser("rita", { emailVerified: false });

    const { invites } = await backend.callOperation(
      rita,
      "listReceivedInvites",
      { links: [] },
    );

    expect(invites).toEqual([]);
  });

  test("keeps no address after it expires", async () => {
    await inviteRita();
    backend.setTime("2027-03-28T12:00:00-03:00");

    await deleteOldInvites(backend.services);

    expect(await readStoredInvites()).not.toContain(EMAIL);
  });
});

test("a failing mail server gives an address with an account the same error", async () => {
  const { id } = await backend.addUser();
  jest
    .spyOn(backend.services.mailSender, "sendMail")
    .mockRejectedValueOnce(new Error("SMTP timeout"));

  await expect(
    createInviteLink(backend, await addListOwner(backend), `${id}@example.com`),
  ).rejects.toMatchObject({ code: "inviteDeliveryFailed" });
});
