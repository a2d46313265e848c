import { getInvitePath } from "@notinha/domain/lists/invite";

import { setUpTestBackend } from "@/test/support/backend";
import { requestApp } from "@/test/support/http-server";
import { addListOwner, createInviteLink } from "@/test/support/list-backend";
import { buildEdit, LIST_ID } from "@/test/support/list-factories";

import { createWebApp } from "../../create-web-app";

const backend = setUpTestBackend();

async function fetchPage(
  path: string,
): Promise<{ status: number; html: string }> {
  const response = await requestApp(createWebApp(backend.services), path);
  return { status: response.status, html: await response.text() };
}

test("the page names the inviter and the list, and links to the app", async () => {
  const link = await createInviteLink(backend, await addListOwner(backend));

  const { html } = await fetchPage(getInvitePath(link));

  expect(html).toContain("Ana convidou você para a lista “Compra do mês”");
  expect(html).toContain(
    `href="notinha://list/${LIST_ID}?invite=${link.code}"`,
  );
});

test("markup in a list's name is shown as text", async () => {
  const owner = await addListOwner(backend);
  const edit = buildEdit({ type: "rename", name: "<b>Feira</b>" });
  await backend.callOperation(owner, "editList", edit);

  const { html } = await fetchPage(
    getInvitePath(await createInviteLink(backend, owner)),
  );

  expect(html).toContain("&lt;b&gt;Feira");
});

test.each(["", "?invite=unknown"])(
  "the query %j asks for a new invite and names no list",
  async (query) => {
    await addListOwner(backend);

    const { status, html } = await fetchPage(`/list/${LIST_ID}${query}`);

    expect(status).toBe(404);
    expect(html).toContain("Peça um novo convite");
    expect(html).not.toContain("Compra do mês");
  },
);
