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
  APPLICATION_ID: z.string().min(1),
  APPLE_ROOT_CERTIFICATE: z.string().includes("BEGIN CERTIFICATE"),
});

export function createPremiumServices(): PremiumServices {
  const configuration = loadConfiguration(configurationSchema);
  return {
    appStore: createAppStoreVerifier({
      bundleId: configuration.APPLICATION_ID,
      rootCertificate: configuration.APPLE_ROOT_CERTIFICATE,
    }),
    googlePlay: createGooglePlayClient({
      baseUrl: "https://androidpublisher.googleapis.com",
      packageName: configuration.APPLICATION_ID,
      getAccessToken: createAccessTokenProvider(
        "https://www.googleapis.com/auth/androidpublisher",
      ),
    }),
  };
}
