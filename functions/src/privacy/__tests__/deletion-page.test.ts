import assert from "node:assert";

import { setUpTestBackend } from "@/test/support/backend";
import { requestApp } from "@/test/support/http-server";

import { findAccount } from "../../accounts/require-account";
import { createWebApp } from "../../create-web-app";

const backend = setUpTestBackend();
const sendMail = jest.fn();

async function postForm(fields: Record<string, string>): Promise<string> {
  const app = createWebApp({ ...backend.services, mailSender: { sendMail } });
  return (
    await requestApp(app, "/account-deletion?lang=en", {
      method: "POST",
      body: new URLSearchParams(fields),
    })
  ).text();
}

async function requestCode(address: string) {
  const page = await postForm({ address });
  const requestToken = /name="requestToken" value="(.+?)"/.exec(page)?.[1];
  const code = /\d{6}/.exec(sendMail.mock.lastCall[0].text)?.[0];
  assert(requestToken && code);
  return { address, requestToken, code };
}

test("the e-mailed code deletes the account", async () => {
  const { id } = await backend.addUser();

  await postForm(await requestCode(` ${id}@Example.com`));

  expect(await findAccount(backend.services.auth, { uid: id })).toBeFalsy();
});

test("a wrong code deletes nothing", async () => {
  const { id } = await backend.addUser();

  const page = await postForm({
    ...(await requestCode(`${id}@example.com`)),
    code: "1",
  });

  expect(page).toContain("That code is not right");
  expect(await findAccount(backend.services.auth, { uid: id })).toBeTruthy();
});

test("the result does not reveal whether an account existed", async () => {
  const { id } = await backend.addUser();

  const pages = [
    await postForm(await requestCode(`${id}@example.com`)),
    await postForm(await requestCode("unknown@example.com")),
  ];

  expect(pages[0]).toBe(pages[1]);
});

test("a typed address stays text in the page", async () => {
  expect(await postForm({ address: '"><b>' })).toContain(
    'value="&quot;&gt;&lt;b&gt;"',
  );
});
