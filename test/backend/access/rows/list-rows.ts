import { randomUUID } from "node:crypto";

import { createHashId } from "@notinha/functions/core/hash";

import { createInviteLink } from "@/test/support/list-backend";
import { buildEdit, buildItem, LIST_ID } from "@/test/support/list-factories";
import { TEST_AREA as area } from "@/test/support/price-factories";

import type { AccessFixture } from "../access-fixture";
import {
  ANY_USER,
  createOutcomes,
  LIST_MEMBERS,
  type OperationRows,
} from "./row";

const createInviteInput = ({ backend, user }: AccessFixture) =>
  createInviteLink(backend, user);

export const LIST_ROWS = {
  editList: [
    LIST_MEMBERS,
    () =>
      buildEdit({
        type: "writeItems",
        items: [buildItem("coffee")],
        removedItemIds: [],
      }),
  ],
  createInvite: [
    LIST_MEMBERS,
    () => ({ listId: LIST_ID, code: randomUUID(), email: null }),
  ],
  getInvite: [ANY_USER, createInviteInput],
  acceptInvite: [
    createOutcomes("inviteExpired", { editor: "ok", owner: "ok" }),
    () => ({ listId: LIST_ID, code: "guessed-code" }),
  ],
  listOpenInvites: [LIST_MEMBERS, () => ({ listId: LIST_ID })],
  revokeInvite: [
    createOutcomes("listUnavailable", { editor: "notFound", owner: "ok" }),
    async (fixture) => {
      const { code } = await createInviteInput(fixture);
      return { listId: LIST_ID, inviteId: createHashId(LIST_ID, code) };
    },
  ],
  listReceivedInvites: [ANY_USER, () => ({ links: [] })],
  syncListProducts: [LIST_MEMBERS, () => ({ listId: LIST_ID })],
  listPopularKinds: [ANY_USER, () => ({ area })],
  suggestListItems: [ANY_USER, () => ({ query: "arroz", area })],
} satisfies OperationRows;
