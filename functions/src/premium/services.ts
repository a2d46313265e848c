import { createAccessTokenProvider } from "../core/google-access-token";
import type { ProductionConfiguration } from "../production-configuration";
import { createAppStoreVerifier } from "./app-store-verifier";
import { createGooglePlayClient } from "./google-play-client";
import type { PremiumServices } from "../core/service-types/premium";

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
