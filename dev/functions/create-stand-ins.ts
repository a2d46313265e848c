import type { MailSender } from "@notinha/functions/core/service-types/accounts";
import { join } from "node:path";

import type { FunctionServices } from "@notinha/functions/core/services";

import { createAccountStandIns } from "./accounts";
import { createDiskMediaStorage } from "./disk-media-storage";
import { createModerationStandIns } from "./moderation";
import { createNotificationStandIns } from "./notifications";
import { createPremiumStandIns } from "./premium";

/** The stand-ins keep their state in `dataDirectory`, because each function runs in its own process. */
export function createStandIns(
  dataDirectory: string,
  mailSender: MailSender,
): Omit<FunctionServices, "firestore" | "auth" | "clock" | "webUrl"> {
  return {
    ...createAccountStandIns(mailSender),
    ...createModerationStandIns(dataDirectory),
    ...createNotificationStandIns(dataDirectory),
    ...createPremiumStandIns(),
    mediaStorage: createDiskMediaStorage(join(dataDirectory, "media")),
  };
}
