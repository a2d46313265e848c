import type { accountOperations } from "@notinha/domain/accounts/operations";

import type { Feature } from "../core/feature";
import { createProfile } from "./create-profile";

export const accountFeature: Feature<typeof accountOperations> = {
  handlers: { createProfile },
};
