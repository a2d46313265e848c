import type { accountOperations } from "@notinha/domain/accounts/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import {
  getPasskeyChallengeCollection,
  getSignInCodeCollection,
} from "./collections";
import { createProfile } from "./create-profile";
import {
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from "./manage-passkeys";
import { saveAppleAuthorization } from "./save-apple-authorization";
import { createAccountRouter } from "./web-router";

export const accountFeature: Feature<typeof accountOperations> = {
  handlers: {
    createProfile,
    saveAppleAuthorization,
    listPasskeys,
    startPasskeyRegistration,
    finishPasskeyRegistration,
    removePasskey,
  },
  createWebRouter: createAccountRouter,
  maintenanceTasks: [
    createExpiryTask(getSignInCodeCollection),
    createExpiryTask(getPasskeyChallengeCollection),
  ],
};
