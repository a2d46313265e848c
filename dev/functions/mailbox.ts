import { appendFileSync, existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

export type Mail = { to: string; subject: string; text: string };

const MAILBOX_FILE_NAME = "mailbox.jsonl";

export function appendMail(dataDirectory: string, mail: Mail): void {
  appendFileSync(
    join(dataDirectory, MAILBOX_FILE_NAME),
    `${JSON.stringify(mail)}\n`,
  );
}

/** Returns the received messages, newest first. */
export function readMailbox(dataDirectory: string): Mail[] {
  const path = join(dataDirectory, MAILBOX_FILE_NAME);
  if (!existsSync(path)) return [];
  return readFileSync(path, "utf8")
    .split("\n")
    .filter(Boolean)
    .map((line): Mail => JSON.parse(line))
    .reverse();
}
