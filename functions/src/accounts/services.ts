import type { AccountServices } from "../core/service-types/accounts";
import type { ProductionConfiguration } from "../production-configuration";
import { createAppleTokenClient } from "./apple-token-client";
import { createGatewaySmsSender, createSmtpMailSender } from "./smtp";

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
