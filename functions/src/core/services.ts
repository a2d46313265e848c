import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { MediaStorage } from "./service-types/media-storage";
import type { AccountServices } from "./service-types/accounts";
import type { ModerationServices } from "./service-types/moderation";
import type { NotificationServices } from "./service-types/notifications";
import type { PremiumServices } from "./service-types/premium";

export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
};

/** Everything outside the functions' own code. The entry point decides the implementations. */
export type FunctionServices = AccountServices &
  ModerationServices &
  NotificationServices &
  PremiumServices & {
    firestore: Firestore;
    auth: Auth;
    clock: Clock;
    mediaStorage: MediaStorage;
    /** The public URL of `handleWebRequest`, without a trailing slash. */
    webUrl: string;
  };

/** Deployment loads the code without its secrets, so services are created on the first call and reused. */
export type GetServices = () => FunctionServices;
