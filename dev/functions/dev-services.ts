import { createSmtpMailSender } from "@notinha/functions/accounts/smtp";
import { loadConfiguration } from "@notinha/functions/core/configuration";
import type { FunctionServices } from "@notinha/functions/core/services";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { z } from "zod";

import { getPorts, getWebUrl, PROJECT_ID } from "../stack/addresses";
import { createStandIns } from "./create-stand-ins";
import { createEmulatorFirestore } from "./emulator-firestore";
import { createFileClock } from "./file-clock";

export type DevServices = FunctionServices & { dataDirectory: string };

const configurationSchema = z.object({
  NOTINHA_STACK_PORT: z.coerce.number(),
  NOTINHA_DATA_DIRECTORY: z.string(),
  // Required, so that the stand-ins and the test logins never reach a real project.
  FIREBASE_AUTH_EMULATOR_HOST: z.string(),
  FIRESTORE_EMULATOR_HOST: z.string(),
});

export function createDevServices(): DevServices {
  const { NOTINHA_STACK_PORT: port, NOTINHA_DATA_DIRECTORY: dataDirectory } =
    loadConfiguration(configurationSchema);
  const app = initializeApp({ projectId: PROJECT_ID });
  const mailSender = createSmtpMailSender(
    `smtp://127.0.0.1:${getPorts(port).smtp}?ignoreTLS=true`,
    "Notinha <ola@notinha.example>",
  );
  return {
    ...createStandIns(dataDirectory, mailSender),
    firestore: createEmulatorFirestore(app),
    auth: getAuth(app),
    clock: createFileClock(dataDirectory),
    webUrl: getWebUrl({ host: "localhost", port }),
    dataDirectory,
  };
}
