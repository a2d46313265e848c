import { join } from "node:path";

import type { ProductionConfiguration } from "../production-configuration";

export type ModerationServices = {
  /** The built files of `admin/`. */
  moderatorPageDirectory: string;
  /** What the page passes to `initializeApp`. A Firebase API key identifies the project and is not a secret. */
  firebaseOptions: { apiKey: string; projectId: string };
};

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
