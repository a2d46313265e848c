import type { Mail } from "@notinha/functions/core/service-types/accounts";
import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { appendMail } from "../functions/mailbox";

/** Accepts every message, stores it in the mailbox of `dataDirectory`, and returns the function that stops the server. */
export async function startSmtpServer(
  port: number,
  dataDirectory: string,
  onMail: (mail: Mail) => void,
): Promise<() => Promise<void>> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = "", text = "" }) => {
          for (const { address } of envelope.rcptTo) {
            const mail = { to: address, subject, text };
            appendMail(dataDirectory, mail);
            onMail(mail);
          }
        })
        .then(() => callback(), callback);
    },
  });
  server.on("error", (error) => console.error(`SMTP: ${error.message}`));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return () => new Promise((resolve) => server.close(resolve));
}
