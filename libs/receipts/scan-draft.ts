import { idSchema } from "@notinha/domain/primitives";
import { without } from "es-toolkit";
import { atom } from "jotai";
import { z } from "zod";

import { createPersistedAtom } from "../storage/persisted-atom";
import { requiredStateDirectoryAtom } from "../storage/state-file";
import {
  deleteScanPhotosAtom,
  enqueueScanAtom,
  storeScanPhotoAtom,
} from "./scan-queue";

/** The photos of a long receipt that the user has not sent yet. Null while each photo is sent at once. */
export const scanDraftAtom = createPersistedAtom(
  "scan-draft",
  z.object({ receiptId: idSchema, filePaths: z.array(z.string()) }).nullable(),
  null,
);

export const startScanDraftAtom = atom(null, (_get, set, receiptId: string) => {
  set(scanDraftAtom, { receiptId, filePaths: [] });
});

export const addDraftPhotoAtom = atom(
  null,
  async (get, set, uri: string, photoId: string) => {
    const draft = get(scanDraftAtom);
    if (!draft) return;
    const filePath = await set(
      storeScanPhotoAtom,
      uri,
      draft.receiptId,
      photoId,
    );
    set(scanDraftAtom, { ...draft, filePaths: [...draft.filePaths, filePath] });
  },
);

export const removeDraftPhotoAtom = atom(null, (get, set, filePath: string) => {
  set(
    scanDraftAtom,
    (draft) =>
      draft && { ...draft, filePaths: without(draft.filePaths, filePath) },
  );
  get(requiredStateDirectoryAtom).fileStorage.delete(filePath);
});

export const discardScanDraftAtom = atom(null, (get, set) => {
  const draft = get(scanDraftAtom);
  set(scanDraftAtom, null);
  if (draft) set(deleteScanPhotosAtom, draft.receiptId);
});

/** Moves the draft to the queue in one synchronous step. Returns false when there is none, as on a second tap. */
export const sendScanDraftAtom = atom(null, (get, set, createdAt: number) => {
  const draft = get(scanDraftAtom);
  if (!draft) return false;
  set(
    enqueueScanAtom,
    { receiptId: draft.receiptId, createdAt },
    draft.filePaths,
  );
  set(scanDraftAtom, null);
  return true;
});
