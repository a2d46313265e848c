import { createAccessTokenProvider } from "../core/google-access-token";
import type { ProductionConfiguration } from "../production-configuration";
import { createAppStoreVerifier } from "./app-store-verifier";
import { createGooglePlayClient } from "./google-play-client";
import type { AppStoreVerifier, GooglePlayClient } from "./store-clients";

export type PremiumServices = {
  /** Null in a deployment for Android only. */
  appStore: AppStoreVerifier | null;
  googlePlay: GooglePlayClient;
};

export function createPremiumServices(
  configuration: ProductionConfiguration,
): PremiumServices {
  const { ios } = configuration;
  return {
    appStore:
      ios &&
      createAppStoreVerifier({
        bundleId: configuration.APPLICATION_ID,
        rootCertificate: ios.APPLE_ROOT_CERTIFICATE,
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
