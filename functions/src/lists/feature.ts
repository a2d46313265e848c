import type { listOperations } from "@notinha/domain/lists/operations";

import type { Feature } from "../core/feature";
import { acceptInvite } from "./accept-invite";
import { createInvite } from "./create-invite";
import { deleteOldInvites } from "./delete-old-invites";
import { editList } from "./edit-list";
import { createInviteRouter } from "./invite-page";
import { describeInvite } from "./invite-records";
import { listReceivedInvites } from "./list-received-invites";
import { listOpenInvites, revokeInvite } from "./open-invites";
import { suggestListItems } from "./suggest-list-items";
import { syncListProducts } from "./sync-list-products";

export const listFeature: Feature<typeof listOperations> = {
  handlers: {
    editList,
    createInvite,
    getInvite: (services, user, link) =>
      describeInvite(services, link, user.id),
    acceptInvite,
    listOpenInvites,
    revokeInvite,
    listReceivedInvites,
    syncListProducts,
    suggestListItems,
  },
  createWebRouter: createInviteRouter,
  maintenanceTasks: [deleteOldInvites],
};
