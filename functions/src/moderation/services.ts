import { join } from "node:path";

import { z } from "zod";

import { loadConfiguration } from "../core/configuration";

export type ModerationServices = {
  /** The built files of `admin/`. */
  moderatorPageDirectory: string;
  /** What the page passes to `initializeApp`. A Firebase API key identifies the project and is not a secret. */
  firebaseOptions: { apiKey: string; projectId: string };
};

const configurationSchema = z.object({
  WEB_API_KEY: z.string().min(1),
  GCLOUD_PROJECT: z.string().min(1),
});

export function createModerationServices(): ModerationServices {
  const { WEB_API_KEY: apiKey, GCLOUD_PROJECT: projectId } =
    loadConfiguration(configurationSchema);
  return {
    // The build puts the page beside the functions' bundle.
    moderatorPageDirectory: join(__dirname, "admin"),
    firebaseOptions: { apiKey, projectId },
  };
}
