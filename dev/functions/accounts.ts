import { createGatewaySmsSender } from "@notinha/functions/accounts/smtp";
import {
  type AccountServices,
  type MailSender,
} from "@notinha/functions/core/service-types/accounts";

export function createAccountStandIns(mailSender: MailSender): AccountServices {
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
    loadBalancerAddresses: [],
    operator: { name: "Notinha", contactEmail: "privacidade@notinha.example" },
  };
}
