import type { ModerationServices } from "@notinha/functions/core/service-types/moderation";
import { join } from "node:path";

import { PROJECT_ID } from "../stack/addresses";

/** The stack builds the page's dev entry into this directory. */
export function getModeratorPageDirectory(dataDirectory: string): string {
  return join(dataDirectory, "moderator-page");
}

export function createModerationStandIns(
  dataDirectory: string,
): ModerationServices {
  return {
    moderatorPageDirectory: getModeratorPageDirectory(dataDirectory),
    firebaseOptions: { apiKey: "emulator", projectId: PROJECT_ID },
  };
}
