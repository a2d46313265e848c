import { randomUUID } from "node:crypto";

import type { ListChange } from "@notinha/domain/lists/list-edit";
import type { ListEditor } from "@notinha/domain/lists/membership";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";

import { createListEditSender } from "@/libs/lists/list-edit-sender";
import { listEditQueue, receiveSnapshotAtom } from "@/libs/lists/list-state";
import {
  getOptimisticLists,
  queueListEdit,
} from "@/libs/lists/queue-list-edit";

import { LIST_ID } from "./list-factories";
import {
  createMemoryFileStorage,
  createStateStore,
} from "./memory-file-storage";

type SendEdit = Parameters<typeof createListEditSender>[2];

/** One phone's list state, whose requests and snapshots a test delivers step by step. */
export class ListDevice {
  private readonly fileStorage = createMemoryFileStorage();
  store = createStateStore(this.fileStorage);

  constructor(
    readonly user: ListEditor,
    private readonly getTime: () => number,
  ) {}

  getList(): ShoppingList | undefined {
    return getOptimisticLists(this.store, this.user)[0];
  }

  getFirstEntry() {
    return this.store.get(listEditQueue.entriesAtom)[0];
  }

  queueChange(change: ListChange): void {
    const edit = { id: randomUUID(), listId: LIST_ID, change };
    queueListEdit(this.store, this.user, { ...edit, editedAt: this.getTime() });
  }

  /** Runs one iteration of the queue's processor. */
  async sendFirstEntry(sendEdit: SendEdit): Promise<void> {
    const entry = this.getFirstEntry();
    if (!entry) return;
    const sender = createListEditSender(
      this.store,
      { getTime: this.getTime },
      sendEdit,
    );
    await sender.sendEntry(entry, new AbortController().signal);
    this.store.set(listEditQueue.removeEntryAtom, entry.sequence);
  }

  receiveSnapshot(list: ShoppingList | undefined): void {
    this.store.set(receiveSnapshotAtom, list ? [list] : [], this.getTime());
  }

  restart(): void {
    this.store = createStateStore(this.fileStorage);
  }
}
