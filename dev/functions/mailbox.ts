import type { Mail } from "@notinha/functions/core/service-types/accounts";
import { join } from "node:path";

import { appendJsonLine, readJsonLines } from "./json-lines";

const MAILBOX_FILE_NAME = "mailbox.jsonl";

export function appendMail(dataDirectory: string, mail: Mail): void {
  appendJsonLine(join(dataDirectory, MAILBOX_FILE_NAME), mail);
}

/** Returns the received messages, newest first. */
export function readMailbox(dataDirectory: string): Mail[] {
  return readJsonLines<Mail>(join(dataDirectory, MAILBOX_FILE_NAME)).reverse();
}
