import type { AccountServices } from "@notinha/functions/accounts/services";
import {
  createGatewaySmsSender,
  createSmtpMailSender,
} from "@notinha/functions/accounts/smtp";

import type { StandInOptions } from "./stand-in-options";

/** Mail and SMS use the production senders, and arrive at the local SMTP server. */
export function createAccountStandIns({
  smtpPort,
}: StandInOptions): AccountServices {
  const mailSender = createSmtpMailSender(
    `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
    "Notinha <ola@notinha.example>",
  );
  return {
    mailSender,
    smsSender: createGatewaySmsSender(mailSender, "{number}@sms.example"),
    appleTokenClient: null,
    appIdentity: {
      applicationId: "br.com.notinha.app",
      appleTeamId: "DEVTEAM123",
      appStoreUrl: null,
      androidCertificateFingerprints: [Array(32).fill("AB").join(":")],
    },
    operator: { name: "Notinha", contactEmail: "privacidade@notinha.example" },
  };
}
