import { z } from "zod";

import { loadConfiguration } from "../core/configuration";
import { createAccessTokenProvider } from "../core/google-access-token";
import { createAppStoreVerifier } from "./app-store-verifier";
import { createGooglePlayClient } from "./google-play-client";
import type { AppStoreVerifier, GooglePlayClient } from "./store-clients";

export type PremiumServices = {
  appStore: AppStoreVerifier;
  googlePlay: GooglePlayClient;
};

const configurationSchema = z.object({
  IOS_BUNDLE_ID: z.string().min(1),
  APPLE_ROOT_CERTIFICATE: z.string().includes("BEGIN CERTIFICATE"),
  ANDROID_PACKAGE_NAME: z.string().min(1),
});

export function createPremiumServices(): PremiumServices {
  const configuration = loadConfiguration(configurationSchema);
  return {
    appStore: createAppStoreVerifier({
      bundleId: configuration.IOS_BUNDLE_ID,
      rootCertificate: configuration.APPLE_ROOT_CERTIFICATE,
    }),
    googlePlay: createGooglePlayClient({
      baseUrl: "https://androidpublisher.googleapis.com",
      packageName: configuration.ANDROID_PACKAGE_NAME,
      getAccessToken: createAccessTokenProvider(
        "https://www.googleapis.com/auth/androidpublisher",
      ),
    }),
  };
}
