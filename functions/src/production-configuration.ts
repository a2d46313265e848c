import { createPrivateKey, X509Certificate } from "node:crypto";

import { attempt } from "es-toolkit";
import { z } from "zod";

import { type Environment, loadConfiguration } from "./core/configuration";

/** The build writes the result of `listSecretNames` to this file, beside the bundle. */
export const SECRET_NAMES_FILE_NAME = "secret-names.json";

function createPemSchema(parsePem: (pem: string) => unknown): z.ZodString {
  return z.string().refine((pem) => {
    const [error] = attempt(() => parsePem(pem));
    return error === null;
  }, "Invalid PEM");
}

const privateKeySchema = createPemSchema(createPrivateKey);
const certificateSchema = createPemSchema((pem) => new X509Certificate(pem));

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/);

function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(itemSchema))
    .default([]);
}

const commonSchema = z.object({
  GCLOUD_PROJECT: z.string(),
  WEB_URL: z.url({ protocol: /^https$/ }),
  WEB_API_KEY: z.string(),
  APPLICATION_ID: z.string(),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_ADDRESS: z.string().includes("{number}").optional(),
  LOAD_BALANCER_ADDRESSES: createListSchema(
    z
      .string()
      .trim()
      .pipe(z.union([z.ipv4(), z.ipv6()])),
  ),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(fingerprintSchema),
});

const iosSchema = z.object({
  APPLE_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_URL: z.url().default("https://api.push.apple.com"),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
  APPLE_ROOT_CERTIFICATE: certificateSchema,
  APP_STORE_URL: z.url().optional(),
});

export type ProductionConfiguration = z.output<typeof commonSchema> & {
  /** Null in a deployment for Android only. */
  ios: z.output<typeof iosSchema> | null;
};

function hasIosSetting(environment: Environment): boolean {
  return Object.keys(iosSchema.shape).some((name) => environment[name]);
}

/** One iOS setting makes the others required, so that a partial group fails and names what it lacks. */
export function loadProductionConfiguration(
  environment: Environment,
): ProductionConfiguration {
  const common = loadConfiguration(commonSchema, environment);
  const ios = hasIosSetting(environment)
    ? loadConfiguration(iosSchema, environment)
    : null;
  if (!ios && common.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0)
    throw new Error(
      "Invalid configuration: set APPLE_TEAM_ID for iOS, ANDROID_CERTIFICATE_FINGERPRINTS for Android, or both",
    );
  return { ...common, ios };
}

/** Returns the secrets to bind to the functions. The deployment fails for a bound secret that does not exist. */
export function listSecretNames(environment: Environment): string[] {
  return hasIosSetting(environment)
    ? ["SMTP_URL", "APNS_PRIVATE_KEY", "APPLE_SIGN_IN_PRIVATE_KEY"]
    : ["SMTP_URL"];
}
