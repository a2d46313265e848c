import type { listOperations } from "@notinha/domain/lists/operations";

import type { Feature } from "../core/feature";
import { listPopularKinds } from "../prices/cell-summaries";
import { acceptInvite } from "./accept-invite";
import { createInvite } from "./create-invite";
import { deleteOldInvites } from "./delete-old-invites";
import { editList } from "./edit-list";
import { createInviteRouter } from "./invite-page";
import { describeInvite } from "./invite-records";
import { setListAlert } from "./list-alerts";
import { listReceivedInvites } from "./list-received-invites";
import { listOpenInvites, revokeInvite } from "./open-invites";
import { suggestListItems } from "./suggest-list-items";
import { syncListProducts } from "./sync-list-products";

/** Only staples take a default from what is bought nearby, and they lead the ranking. */
const MAX_POPULAR_KIND_COUNT = 300;

export const listFeature: Feature<typeof listOperations> = {
  handlers: {
    setListAlert,
    editList,
    createInvite,
    getInvite: (services, user, link) =>
      describeInvite(services, link, user.id),
    acceptInvite,
    listOpenInvites,
    revokeInvite,
    listReceivedInvites,
    syncListProducts,
    listPopularKinds: async (services, _user, { area }) => ({
      kinds: (await listPopularKinds(services, area)).slice(
        0,
        MAX_POPULAR_KIND_COUNT,
      ),
    }),
    suggestListItems,
  },
  createWebRouter: createInviteRouter,
  maintenanceTasks: [deleteOldInvites],
};
