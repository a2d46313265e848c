import { generateKeyPairSync } from "node:crypto";
import { rootCertificates } from "node:tls";

import { omit } from "es-toolkit";

import {
  listSecretNames,
  loadProductionConfiguration,
} from "../production-configuration";

const PRIVATE_KEY = generateKeyPairSync("ec", { namedCurve: "P-256" })
  .privateKey.export({ type: "pkcs8", format: "pem" })
  .toString();

const COMMON_SETTINGS = {
  GCLOUD_PROJECT: "demo-notinha",
  WEB_URL: "https://notinha.example",
  WEB_API_KEY: "api-key",
  APPLICATION_ID: "example.notinha",
  OPERATOR_NAME: "Notinha",
  CONTACT_EMAIL: "contato@notinha.example",
  SMTP_URL: "smtps://smtp.notinha.example",
  MAIL_FROM: "ola@notinha.example",
};
const IOS_SETTINGS = {
  APPLE_TEAM_ID: "TEAM",
  APNS_KEY_ID: "PUSH_KEY",
  APNS_PRIVATE_KEY: PRIVATE_KEY,
  APPLE_SIGN_IN_KEY_ID: "SIGN_IN_KEY",
  APPLE_SIGN_IN_PRIVATE_KEY: PRIVATE_KEY,
  APPLE_ROOT_CERTIFICATE: rootCertificates[0],
};
const ANDROID_ONLY = {
  ...COMMON_SETTINGS,
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill("AB").join(":"),
};
const IOS_ONLY = { ...COMMON_SETTINGS, ...IOS_SETTINGS };
const BOTH_PLATFORMS: Record<string, string | undefined> = {
  ...ANDROID_ONLY,
  ...IOS_SETTINGS,
};

test("a deployment for Android only needs no iOS setting", () => {
  expect(loadProductionConfiguration(ANDROID_ONLY).ios).toBeNull();
});

test("a deployment for iOS only needs no Android setting", () => {
  expect(loadProductionConfiguration(IOS_ONLY)).toMatchObject({
    ios: { APPLE_TEAM_ID: "TEAM" },
    ANDROID_CERTIFICATE_FINGERPRINTS: [],
  });
});

test("a deployment for no platform is refused", () => {
  expect(() => loadProductionConfiguration(COMMON_SETTINGS)).toThrow(
    /APPLE_TEAM_ID.*ANDROID_CERTIFICATE_FINGERPRINTS/,
  );
});

test.each(Object.keys(IOS_ONLY))("the error names a missing %s", (name) => {
  expect(() =>
    loadProductionConfiguration(omit(BOTH_PLATFORMS, [name])),
  ).toThrow(name);
});

test.each([
  "WEB_URL",
  "APNS_PRIVATE_KEY",
  "APPLE_ROOT_CERTIFICATE",
  "APP_STORE_URL",
  "ANDROID_CERTIFICATE_FINGERPRINTS",
])("the error names an invalid %s", (name) => {
  expect(() =>
    loadProductionConfiguration({ ...BOTH_PLATFORMS, [name]: "invalid" }),
  ).toThrow(name);
});

test("an empty setting counts as missing", () => {
  expect(() =>
    loadProductionConfiguration({ ...BOTH_PLATFORMS, MAIL_FROM: "" }),
  ).toThrow("MAIL_FROM");
});

test("a deployment for Android only binds none of Apple's secrets", () => {
  expect(listSecretNames(ANDROID_ONLY)).toEqual(["SMTP_URL"]);
});

test("a deployment for iOS binds Apple's secrets", () => {
  expect(listSecretNames({ APPLE_TEAM_ID: "TEAM" })).toEqual([
    "SMTP_URL",
    "APNS_PRIVATE_KEY",
    "APPLE_SIGN_IN_PRIVATE_KEY",
  ]);
});
