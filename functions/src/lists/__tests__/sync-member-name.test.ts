import { setUpTestBackend } from "@/test/support/backend";
import {
  addListMember,
  addListOwner,
  readList,
} from "@/test/support/list-backend";

import { getUserCollection } from "../../core/users";
import { syncMemberName } from "../sync-member-name";

const backend = setUpTestBackend();

test("a member's new display name replaces theirs in the list", async () => {
  const owner = await addListOwner(backend);
  await addListMember(backend, owner);
  await getUserCollection(backend.services.firestore)
    .doc(owner.id)
    .update({ displayName: "Ana Souza" });

  await syncMemberName(backend.services, owner.id);

  expect(await readList(backend)).toMatchObject({
    members: [{ displayName: "Ana Souza" }, { displayName: "Bruno" }],
  });
});
