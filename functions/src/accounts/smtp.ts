import { milliseconds } from "date-fns";
import {
  type MailSender,
  type SmsSender,
} from "../core/service-types/accounts";

/** Below the app's 15 s limit, so that the user is told that the code was not sent. */
const SMTP_TIMEOUT_MS = milliseconds({ seconds: 10 });

export function createSmtpMailSender(url: string, from: string): MailSender {
  return {
    async sendMail(mail) {
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, ...mail });
    },
  };
}

/** Sends through an e-mail-to-SMS gateway. `{number}` in `addressTemplate` becomes the number's digits, with 55. */
export function createGatewaySmsSender(
  mailSender: MailSender,
  addressTemplate: string,
): SmsSender {
  return {
    sendSms: (phoneNumber, text) =>
      mailSender.sendMail({
        to: addressTemplate.replace("{number}", phoneNumber.replace("+", "")),
        subject: "Notinha",
        text,
      }),
  };
}
