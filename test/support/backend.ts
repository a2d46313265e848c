import { getUserCollection } from "@notinha/functions/core/users";
import type { Mail } from "@notinha/functions/core/service-types/accounts";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createUser, type User } from "@notinha/domain/accounts/user";
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from "@notinha/domain/operations";
import type { FunctionServices } from "@notinha/functions/core/services";
import { runOperation } from "@notinha/functions/dispatch-operation";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";

import { createStandIns } from "@/dev/functions/create-stand-ins";
import { createEmulatorFirestore } from "@/dev/functions/emulator-firestore";
import { SEED_CITY } from "@/dev/seed/city";

export const TEST_TIME = Date.parse("2027-03-20T12:00:00-03:00");
export const TEST_DATE = "2027-03-20";
export const TEST_CITY = SEED_CITY;

export type TestCaller = {
  id: string;
  isModerator?: boolean;
  signedInAt?: number;
};

export type TestBackend = {
  services: FunctionServices;
  dataDirectory: string;
  /** The e-mail and SMS messages that the functions sent, oldest first. */
  sentMail: Mail[];
  setTime: (isoTime: string) => void;
  addUser: (overrides?: Partial<User>) => Promise<User>;
  callOperation: <Name extends OperationName>(
    caller: TestCaller | null,
    name: Name,
    input: OperationInput<Name>,
  ) => Promise<OperationOutput<Name>>;
  dispose: () => Promise<void>;
};

/** Runs the functions' code in this process against an empty project of the emulators, where no trigger fires. */
export function createTestBackend(): TestBackend {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const dataDirectory = mkdtempSync(join(tmpdir(), "notinha-"));
  const sentMail: Mail[] = [];
  let currentTime = TEST_TIME;
  const services: FunctionServices = {
    ...createStandIns(dataDirectory, {
      sendMail: async (mail) => void sentMail.push(mail),
    }),
    firestore: createEmulatorFirestore(app),
    auth: getAuth(app),
    clock: { getTime: () => currentTime },
    webUrl: "https://notinha.example",
  };

  return {
    services,
    dataDirectory,
    sentMail,
    setTime(isoTime) {
      currentTime = Date.parse(isoTime);
    },
    async addUser(overrides = {}) {
      const id = overrides.id ?? randomUUID();
      await services.auth.createUser({
        uid: id,
        email: `${id}@example.com`,
        emailVerified: true,
      });
      const user = {
        ...createUser(id, "Teste", "pt", currentTime),
        homeCity: TEST_CITY,
        ...overrides,
      };
      await getUserCollection(services.firestore).doc(id).set(user);
      return user;
    },
    callOperation(caller, name, input) {
      const identity = caller && {
        id: caller.id,
        isModerator: caller.isModerator ?? false,
        signedInAt: caller.signedInAt ?? Date.now(),
      };
      return runOperation(services, identity, {
        name,
        input,
      }) as Promise<never>;
    },
    async dispose() {
      // An operation can fail before its parallel reads start. `terminate` waits only for started reads, and makes
      // the others unhandled rejections, so one more round trip lets them start.
      await services.firestore.doc("teardown/barrier").get();
      await services.firestore.terminate();
      await deleteApp(app);
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}

/** Gives each test of the file its own backend, through the returned object. */
export function setUpTestBackend(): TestBackend {
  const backend = {} as TestBackend;
  beforeEach(() => {
    Object.assign(backend, createTestBackend());
  });
  afterEach(() => backend.dispose());
  return backend;
}
