import { join } from "node:path";

import type { ModerationServices } from "../core/service-types/moderation";
import type { ProductionConfiguration } from "../production-configuration";

export function createModerationServices(
  configuration: ProductionConfiguration,
): ModerationServices {
  const { WEB_API_KEY: apiKey, GCLOUD_PROJECT: projectId } = configuration;
  return {
    // The build puts the page beside the functions' bundle.
    moderatorPageDirectory: join(__dirname, "admin"),
    firebaseOptions: { apiKey, projectId },
  };
}
