import type { ListEdit } from "@notinha/domain/lists/list-edit";
import type { OperationOutput } from "@notinha/domain/operations";
import type { Store } from "jotai/vanilla/store";

import type { CoreServices } from "@/services/core/types";

import type { QueueSender } from "../queue/queue-processor";
import { confirmEditAtom } from "./list-state";

/** The sender of `listEditQueue`. `sendEdit` calls the `editList` operation. */
export function createListEditSender(
  store: Store,
  clock: CoreServices["clock"],
  sendEdit: (edit: ListEdit) => Promise<OperationOutput<"editList">>,
): QueueSender<ListEdit> {
  return {
    async sendEntry({ payload: edit }, signal) {
      const { revision } = await sendEdit(edit);
      if (revision !== null && !signal.aborted)
        store.set(confirmEditAtom, edit, revision, clock.getTime());
    },
  };
}
