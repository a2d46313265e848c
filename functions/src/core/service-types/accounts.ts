export type AppleTokenClient = {
  /** Returns the refresh token for a single-use `authorizationCode`. */
  exchangeCode: (authorizationCode: string) => Promise<string>;
  revokeToken: (refreshToken: string) => Promise<void>;
};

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
