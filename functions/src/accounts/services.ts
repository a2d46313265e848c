import { z } from "zod";

import { loadConfiguration } from "../core/configuration";
import {
  type AppleTokenClient,
  createAppleTokenClient,
} from "./apple-token-client";
import { createGatewaySmsSender, createSmtpMailSender } from "./smtp";

export type Mail = { to: string; subject: string; text: string; html?: string };
export type MailSender = { sendMail: (mail: Mail) => Promise<void> };

/** `phoneNumber` is in E.164. */
export type SmsSender = {
  sendSms: (phoneNumber: string, text: string) => Promise<void>;
};

/** What proves to each platform that the app belongs to the web host, for passkeys and links. */
export type AppIdentity = {
  applicationId: string;
  appleTeamId: string | null;
  androidCertificateFingerprints: string[];
};

export type AccountServices = {
  mailSender: MailSender;
  smsSender: SmsSender | null;
  appleTokenClient: AppleTokenClient | null;
  appIdentity: AppIdentity;
  /** Who runs the service, as the privacy policy and the terms name them. */
  operator: { name: string; contactEmail: string };
};

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/);

const configurationSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  SMS_GATEWAY_ADDRESS: z.string().includes("{number}").optional(),
  APPLICATION_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1).optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().min(1).optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().min(1).optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(fingerprintSchema))
    .default([]),
  OPERATOR_NAME: z.string().min(1),
  CONTACT_EMAIL: z.email(),
});

export function createAccountServices(): AccountServices {
  const configuration = loadConfiguration(configurationSchema);
  const {
    APPLICATION_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
    SMS_GATEWAY_ADDRESS: gatewayAddress,
  } = configuration;
  const mailSender = createSmtpMailSender(
    configuration.SMTP_URL,
    configuration.MAIL_FROM,
  );
  return {
    mailSender,
    smsSender: gatewayAddress
      ? createGatewaySmsSender(mailSender, gatewayAddress)
      : null,
    appleTokenClient:
      teamId && keyId && privateKey
        ? createAppleTokenClient({
            baseUrl: "https://appleid.apple.com",
            clientId,
            teamId,
            keyId,
            privateKey,
          })
        : null,
    appIdentity: {
      applicationId: clientId,
      appleTeamId: teamId ?? null,
      androidCertificateFingerprints:
        configuration.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    operator: {
      name: configuration.OPERATOR_NAME,
      contactEmail: configuration.CONTACT_EMAIL,
    },
  };
}
