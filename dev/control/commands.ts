import { revokeSessions } from "@notinha/functions/accounts/revoke-sessions";
import { requireUser } from "@notinha/functions/core/users";
import { runMaintenanceTasks } from "@notinha/functions/run-maintenance";

import type { DevServices } from "../functions/dev-services";
import { readClockOffset, writeClockOffset } from "../functions/file-clock";
import { readMailbox } from "../functions/mailbox";
import { readRecordedPushes } from "../functions/notifications";
import { photographSample } from "../samples/photograph-sample";
import type { ReceiptSample } from "../samples/receipt-samples";
import type { Scenarios } from "../scenarios/scenario";
import { scenarios } from "../scenarios/scenarios";
import { seedData } from "../seed/seed-data";
import { findUserDocuments } from "./find-user-documents";
import { reserveCity } from "./reserve-city";
import { runUserOperation } from "./run-user-operation";
import { createTestUser } from "./test-users";

const MAX_MAIL_COUNT = 20;

const scenariosByName: Scenarios = scenarios;

/** The commands that the dev panel, the stand-ins and the tests send to the dev backend. Inputs and outputs are JSON. */
const commands = {
  seedData,

  createTestUser,

  reserveCity,

  createSignInToken: async (
    { auth }: DevServices,
    { email }: { email: string },
  ) => auth.createCustomToken((await auth.getUserByEmail(email)).uid),

  listMail: ({ dataDirectory }: DevServices, { to }: { to: string | null }) =>
    readMailbox(dataDirectory)
      .filter((mail) => to === null || mail.to === to)
      .slice(0, MAX_MAIL_COUNT),

  listPushes: ({ dataDirectory }: DevServices, { token }: { token: string }) =>
    readRecordedPushes(dataDirectory).filter((push) => push.token === token),

  getClockOffset: ({ dataDirectory }: DevServices) =>
    readClockOffset(dataDirectory),

  /** A null `time` returns to the real time. */
  setClock({ dataDirectory }: DevServices, { time }: { time: number | null }) {
    writeClockOffset(dataDirectory, time === null ? 0 : time - Date.now());
  },

  runMaintenance: runMaintenanceTasks,

  /** Returns the photos as data URIs, from the top of the receipt down. */
  async photographSample({ clock }: DevServices, sample: ReceiptSample) {
    const photos = await photographSample(sample, clock.getTime());
    return photos.map(
      (photo) => `data:image/jpeg;base64,${photo.toString("base64")}`,
    );
  },

  listScenarios: () =>
    Object.entries(scenariosByName).map(([name, { title }]) => ({
      name,
      title,
    })),

  async runScenario(
    services: DevServices,
    { name, userId }: { name: string; userId: string },
  ) {
    const scenario = scenariosByName[name];
    if (!scenario) throw new Error(`No scenario is named "${name}"`);
    return scenario.run(
      services,
      await requireUser(services.firestore, userId),
    );
  },

  callOperation: runUserOperation,

  findUserDocuments,

  /** What a password reset on another phone does to this one. */
  revokeSessions: (services: DevServices, { userId }: { userId: string }) =>
    revokeSessions(services, userId),
};

export type ControlCommands = typeof commands;

export async function runControlCommand(
  services: DevServices,
  name: string,
  input: unknown,
): Promise<unknown> {
  if (!Object.hasOwn(commands, name))
    throw new Error(`No control command is named "${name}"`);
  return commands[name as keyof ControlCommands](services, input as never);
}
