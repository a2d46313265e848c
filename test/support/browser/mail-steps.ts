import assert from "node:assert";

import { callControl } from "../control";
import { expect } from "./fixtures";

/** Returns the text of the newest message to `address`, once there is one. */
export async function waitForMailText(address: string): Promise<string> {
  const listMail = () => callControl("listMail", { to: address });
  await expect.poll(listMail, `mail to ${address}`).not.toHaveLength(0);
  const [mail] = await listMail();
  assert(mail);
  return mail.text;
}
