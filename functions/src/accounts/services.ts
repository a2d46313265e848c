import type { ProductionConfiguration } from "../production-configuration";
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

/** Identifies the app to each platform, for passkeys and links. */
export type AppIdentity = {
  applicationId: string;
  /** Null in a deployment for Android only. */
  appleTeamId: string | null;
  /** Apple assigns it when the app is registered, so it cannot be derived like Google Play's. */
  appStoreUrl: string | null;
  /** Empty in a deployment for iOS only. */
  androidCertificateFingerprints: string[];
};

export type AccountServices = {
  mailSender: MailSender;
  smsSender: SmsSender | null;
  appleTokenClient: AppleTokenClient | null;
  appIdentity: AppIdentity;
  /** Empty unless `WEB_URL` is a custom domain. */
  loadBalancerAddresses: string[];
  /** The operator that the privacy policy and the terms name. */
  operator: { name: string; contactEmail: string };
};

export function createAccountServices(
  configuration: ProductionConfiguration,
): AccountServices {
  const { ios, SMS_GATEWAY_ADDRESS: gatewayAddress } = configuration;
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
      ios &&
      createAppleTokenClient({
        baseUrl: "https://appleid.apple.com",
        clientId: configuration.APPLICATION_ID,
        teamId: ios.APPLE_TEAM_ID,
        keyId: ios.APPLE_SIGN_IN_KEY_ID,
        privateKey: ios.APPLE_SIGN_IN_PRIVATE_KEY,
      }),
    appIdentity: {
      applicationId: configuration.APPLICATION_ID,
      appleTeamId: ios?.APPLE_TEAM_ID ?? null,
      appStoreUrl: ios?.APP_STORE_URL ?? null,
      androidCertificateFingerprints:
        configuration.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    loadBalancerAddresses: configuration.LOAD_BALANCER_ADDRESSES,
    operator: {
      name: configuration.OPERATOR_NAME,
      contactEmail: configuration.CONTACT_EMAIL,
    },
  };
}
