import { readFileSync } from "node:fs";
import { join } from "node:path";

import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import type { User } from "@notinha/domain/accounts/user";
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setLogLevel,
  where,
} from "firebase/firestore";

import { setUpTestBackend } from "../support/backend";
import { addListMember, addListOwner } from "../support/list-backend";
import { buildEdit, LIST_ID } from "../support/list-factories";

const backend = setUpTestBackend();

let environment: RulesTestEnvironment;
let owner: User;
let editor: User;

beforeEach(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: backend.services.auth.app.options.projectId,
    firestore: {
      rules: readFileSync(join(__dirname, "../../firestore.rules"), "utf8"),
    },
  });
  owner = await addListOwner(backend);
  editor = await addListMember(backend, owner);
});

afterEach(() => environment.cleanup());

function queryListsAsEditor(memberId: string) {
  const client = environment.authenticatedContext(editor.id).firestore();
  const isMember = where("memberIds", "array-contains", memberId);
  return getDocs(query(collection(client, "lists"), isMember));
}

test("a member's query returns the shared list", async () => {
  const { docs } = await queryListsAsEditor(editor.id);

  expect(docs.map(({ id }) => id)).toEqual([LIST_ID]);
});

test("a member cannot query another member's lists", async () => {
  await assertFails(queryListsAsEditor(owner.id));
});

test("a removed member cannot read the list", async () => {
  const client = environment.authenticatedContext(editor.id).firestore();
  const removal = buildEdit({ type: "removeMember", userId: editor.id });

  await backend.callOperation(owner, "editList", removal);

  await assertFails(getDoc(doc(client, "lists", LIST_ID)));
});
