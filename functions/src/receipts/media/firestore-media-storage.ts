import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../../core/collection";
import { createHashId } from "../../core/hash";
import { deleteMatchingDocuments } from "../../core/delete-documents";
import type { MediaStorage } from "../../core/service-types/media-storage";

const getMediaFileCollection = defineCollection(
  "mediaFiles",
  z.object({ path: z.string(), content: z.custom<Buffer>(Buffer.isBuffer) }),
);

export function createFirestoreMediaStorage(
  firestore: Firestore,
): MediaStorage {
  const files = getMediaFileCollection(firestore);
  return {
    async write(path, content) {
      await files.doc(createHashId(path)).set({ path, content });
    },
    async read(path) {
      return (
        (await files.doc(createHashId(path)).get()).data()?.content ?? null
      );
    },
    deleteDirectory(path) {
      // "0" is the character after "/", so the range holds exactly the paths below `path`.
      return deleteMatchingDocuments(
        files.where("path", ">=", `${path}/`).where("path", "<", `${path}0`),
      );
    },
  };
}
