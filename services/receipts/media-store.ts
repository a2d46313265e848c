import { AppError, errorCodeSchema } from "@notinha/domain/errors";
import { attempt } from "es-toolkit";
import { onAuthStateChanged } from "firebase/auth";
import { z } from "zod";

import { getIdToken, runRequest } from "@/api/request";
import {
  runWithStallTimeout,
  type TransferMonitor,
} from "@/libs/receipts/stall-timeout";

import type { MediaStore } from "./types";
import type { FirebaseClient } from "../core/types";

export type TransferRequest = TransferMonitor & {
  url: string;
  headers: Record<string, string>;
};

/** Moves files over HTTP without loading them into the JavaScript heap. */
export type FileTransfer = {
  /** POSTs the file, and returns the body of the response, whatever its status. */
  upload: (localUri: string, request: TransferRequest) => Promise<string>;
  /** Returns the local URI. Rejects for a status other than 2xx. */
  download: (fileName: string, request: TransferRequest) => Promise<string>;
  findDownload: (fileName: string) => string | null;
  deleteDownload: (fileName: string) => void;
  deleteAllDownloads: () => void;
};

const uploadResponseSchema = z.object({ imagePath: z.string() });
const errorResponseSchema = z.object({ code: errorCodeSchema });

function parseBody<Value>(
  body: string,
  schema: z.ZodType<Value>,
): Value | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(body)));
  return value;
}

/** A body without a code comes from a proxy or a captive portal, so it counts as a transient failure. */
function createResponseError(body: string): AppError {
  const code = parseBody(body, errorResponseSchema)?.code ?? "internal";
  return new AppError(code, `serveMedia answered with the code ${code}`);
}

function getThumbnailResource(imagePath: string): string {
  return `${imagePath}?size=thumbnail`;
}

function getFileName(resource: string): string {
  return `${resource.replace(/\W/g, "_")}.webp`;
}

export function createMediaStore(
  firebase: FirebaseClient,
  fileTransfer: FileTransfer,
): MediaStore {
  const baseUrl = `${firebase.functionsUrl}/serveMedia`;

  // The next person to use the phone must not find the previous user's receipts in the cache.
  onAuthStateChanged(firebase.auth, (user) => {
    if (!user) fileTransfer.deleteAllDownloads();
  });

  async function createHeaders(): Promise<Record<string, string>> {
    const idToken = await runRequest(firebase, () => getIdToken(firebase));
    return { Authorization: `Bearer ${idToken}` };
  }

  /** An `imagePath` is derived from the content, so a downloaded copy never becomes stale. */
  async function downloadOnce(resource: string): Promise<string> {
    const fileName = getFileName(resource);
    const localUri = fileTransfer.findDownload(fileName);
    if (localUri) return localUri;
    const request = {
      url: `${baseUrl}/${resource}`,
      headers: await createHeaders(),
    };
    return runWithStallTimeout((monitor) =>
      fileTransfer.download(fileName, { ...request, ...monitor }),
    );
  }

  async function uploadFile(
    localUri: string,
    receiptId: string,
  ): Promise<string> {
    const request = {
      url: `${baseUrl}/${receiptId}`,
      headers: {
        ...(await createHeaders()),
        "Content-Type": "application/octet-stream",
      },
    };
    return runWithStallTimeout((monitor) =>
      fileTransfer.upload(localUri, { ...request, ...monitor }),
    );
  }

  return {
    async put(localUri, receiptId) {
      const user = firebase.auth.currentUser;
      let body = await uploadFile(localUri, receiptId);
      // An upload that the system suspended can resume after its token has expired.
      if (
        user &&
        user === firebase.auth.currentUser &&
        createResponseError(body).code === "unauthenticated"
      ) {
        await runRequest(firebase, () => user.getIdToken(true));
        body = await uploadFile(localUri, receiptId);
      }
      const response = parseBody(body, uploadResponseSchema);
      if (response) return response.imagePath;
      // Inside runRequest, a refused token ends the session as it does for any other call.
      return runRequest(firebase, () =>
        Promise.reject(createResponseError(body)),
      );
    },
    delete: (imagePath) =>
      runRequest(firebase, async () => {
        const response = await fetch(`${baseUrl}/${imagePath}`, {
          method: "DELETE",
          headers: await createHeaders(),
        });
        if (!response.ok) throw createResponseError(await response.text());
      }),
    getThumbnail: (imagePath) => downloadOnce(getThumbnailResource(imagePath)),
    getImage: downloadOnce,
    deleteDownloads(imagePath) {
      fileTransfer.deleteDownload(getFileName(imagePath));
      fileTransfer.deleteDownload(getFileName(getThumbnailResource(imagePath)));
    },
  };
}
