import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { createUser } from "@notinha/domain/accounts/user";
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from "firebase/firestore";

import { TEST_CITY, TEST_TIME } from "../support/backend";
import { listCollectionIds } from "../support/collections";
import { type Role, ROLES } from "../support/roles";

const OWNER: Role[] = ["owner"];
const NOBODY: Role[] = [];

/** Who can read the owner's document of each collection. */
const READERS: Record<string, Role[]> = {
  users: OWNER,
  receipts: OWNER,
  receiptDetails: OWNER,
  alerts: OWNER,
  notifications: OWNER,
  entitlements: OWNER,
  rewardProgress: OWNER,
  lists: ["editor", "owner"],
  cellRevisions: ["otherUser", "editor", "moderator", "owner"],
  accountDeletions: NOBODY,
  alertCooldowns: NOBODY,
  appleTokens: NOBODY,
  billingAccounts: NOBODY,
  catalogEntries: NOBODY,
  catalogManifests: NOBODY,
  catalogPages: NOBODY,
  cellSummaries: NOBODY,
  cepPrefixes: NOBODY,
  cityNeighborhoods: NOBODY,
  indexBackfills: NOBODY,
  indexingJobs: NOBODY,
  kindCells: NOBODY,
  learnedMatches: NOBODY,
  listInvites: NOBODY,
  mediaFiles: NOBODY,
  mergeJobs: NOBODY,
  moderationActions: NOBODY,
  monthlySpending: NOBODY,
  nameReports: NOBODY,
  passkeyChallenges: NOBODY,
  passkeys: NOBODY,
  pinVotes: NOBODY,
  priceCells: NOBODY,
  priceFlags: NOBODY,
  priceHistory: NOBODY,
  priceObservations: NOBODY,
  prices: NOBODY,
  productNameProposals: NOBODY,
  priceSamples: NOBODY,
  products: NOBODY,
  purchaseMonths: NOBODY,
  rateLimits: NOBODY,
  readingJobs: NOBODY,
  receiptFingerprints: NOBODY,
  receiptUploads: NOBODY,
  refunds: NOBODY,
  signInCodes: NOBODY,
  storeCells: NOBODY,
  storeNameProposals: NOBODY,
  stores: NOBODY,
  subscriptions: NOBODY,
  withdrawnRejections: NOBODY,
};

const OWNED_DOCUMENT = {
  ...createUser("owner", "Teste", "pt", TEST_TIME),
  userId: "owner",
  ownerId: "owner",
  memberIds: ["owner", "editor"],
};

type Client = ReturnType<RulesTestContext["firestore"]>;

let environment: RulesTestEnvironment;
let clients: Record<Role, Client>;

function getCollectionPath(collectionId: string): string {
  return collectionId === "prices" ? "stores/owner/prices" : collectionId;
}

async function listAllowedRoles(
  sendRequest: (client: Client) => Promise<unknown>,
): Promise<Role[]> {
  const errorCodes = await Promise.all(
    ROLES.map((role) =>
      sendRequest(clients[role]).then(
        () => null,
        ({ code }) => code,
      ),
    ),
  );
  return ROLES.filter(
    (_role, index) => errorCodes[index] !== "permission-denied",
  );
}

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: {
      rules: readFileSync(join(__dirname, "../../firestore.rules"), "utf8"),
    },
  });
  clients = {
    signedOut: environment.unauthenticatedContext().firestore(),
    otherUser: environment.authenticatedContext("other").firestore(),
    editor: environment.authenticatedContext("editor").firestore(),
    owner: environment.authenticatedContext("owner").firestore(),
    moderator: environment
      .authenticatedContext("moderator", { moderator: true })
      .firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.keys(READERS).map((id) =>
        setDoc(doc(firestore, getCollectionPath(id), "owner"), OWNED_DOCUMENT),
      ),
    );
    for (const userId of ["other", "editor", "moderator"])
      await setDoc(
        doc(firestore, "users", userId),
        createUser(userId, "Teste", "pt", TEST_TIME),
      );
  });
});

afterAll(() => environment.cleanup());

test("every collection has a row", () => {
  expect(Object.keys(READERS).sort()).toEqual(listCollectionIds());
});

describe.each(Object.entries(READERS))("%s", (collectionId, readers) => {
  const path = getCollectionPath(collectionId);

  test(`a document is read by ${readers.join(" and ") || "no client"}`, async () => {
    expect(
      await listAllowedRoles((client) => getDoc(doc(client, path, "owner"))),
    ).toEqual(readers);
  });

  test("no client lists the whole collection", async () => {
    expect(
      await listAllowedRoles((client) => getDocs(collection(client, path))),
    ).toEqual([]);
  });

  test("no client creates, changes or deletes a document", async () => {
    expect({
      create: await listAllowedRoles((client) =>
        setDoc(doc(client, path, "other"), OWNED_DOCUMENT),
      ),
      update: await listAllowedRoles((client) =>
        updateDoc(doc(client, path, "owner"), { activeUntil: TEST_TIME }),
      ),
      delete: await listAllowedRoles((client) =>
        deleteDoc(doc(client, path, "owner")),
      ),
    }).toEqual({ create: [], update: [], delete: [] });
  });
});

test("only the owner queries their receipts", async () => {
  const allowedRoles = await listAllowedRoles((client) =>
    getDocs(
      query(collection(client, "receipts"), where("userId", "==", "owner")),
    ),
  );

  expect(allowedRoles).toEqual(OWNER);
});

test.each([
  "users",
  "receipts",
  "receiptDetails",
  "alerts",
  "notifications",
  "lists",
])("a revoked session does not read its own %s", async (collectionId) => {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const id of ["users", collectionId])
      await setDoc(doc(firestore, id, "revoked"), {
        userId: "revoked",
        memberIds: ["revoked"],
        sessionsValidFrom: TEST_TIME,
      });
  });
  const client = environment
    .authenticatedContext("revoked", { auth_time: TEST_TIME / 1000 - 1 })
    .firestore();

  await assertFails(getDoc(doc(client, collectionId, "revoked")));
});

test("a user reads the revisions of an area's cells", async () => {
  await assertSucceeds(
    getDocs(
      query(
        collection(clients.otherUser, "cellRevisions"),
        where(documentId(), "in", ["6gkz", "6gky"]),
        limit(2),
      ),
    ),
  );
});

describe("profile settings", () => {
  const updateProfile = (changes: object) =>
    updateDoc(doc(clients.owner, "users/owner"), changes);

  test("only the owner changes them", async () => {
    expect(
      await listAllowedRoles((client) =>
        updateDoc(doc(client, "users/owner"), { radiusKm: 20 }),
      ),
    ).toEqual(OWNER);
  });

  test.each([
    { homeCity: TEST_CITY },
    { displayName: "João", language: "en", defaultShare: false },
    { locationConsent: true, lastLocation: { lat: -25.4, lng: -49.2 } },
    {
      notificationToggles: {
        receiptReady: false,
        priceDrop: true,
        listInvite: true,
      },
    },
  ])("%j is accepted", (changes) => assertSucceeds(updateProfile(changes)));

  test.each([
    { radiusKm: 21 },
    { radiusKm: "5" },
    { language: "fr" },
    { displayName: "a".repeat(61) },
    { homeCity: { ...TEST_CITY, lat: 91 } },
    { homeCity: { ...TEST_CITY, extra: true } },
    { locationConsent: false, lastLocation: { lat: -25.4, lng: -49.2 } },
    { notificationToggles: { receiptReady: true } },
    { pushToken: "token" },
    { authSubject: "other" },
    { moderator: true },
  ])("%j is refused", (changes) => assertFails(updateProfile(changes)));
});
