import { join } from "node:path";

import type { FunctionServices } from "@notinha/functions/core/services";

import { createAccountStandIns } from "./accounts";
import { createDiskMediaStorage } from "./disk-media-storage";
import { createModerationStandIns } from "./moderation";
import { createNotificationStandIns } from "./notifications";
import { createPremiumStandIns } from "./premium";
import type { StandInOptions } from "./stand-in-options";

export function createStandIns(
  options: StandInOptions,
): Omit<FunctionServices, "firestore" | "auth" | "clock" | "webUrl"> {
  return {
    ...createAccountStandIns(options),
    ...createModerationStandIns(options),
    ...createNotificationStandIns(options),
    ...createPremiumStandIns(options),
    mediaStorage: createDiskMediaStorage(join(options.dataDirectory, "media")),
  };
}
