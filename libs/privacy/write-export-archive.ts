import { AppError, isTransientError } from "@notinha/domain/errors";
import type {
  OperationInput,
  OperationOutput,
} from "@notinha/domain/operations";
import { exportSectionSchema } from "@notinha/domain/privacy/operations";
import { milliseconds } from "date-fns";
import { chunk, retry, sortBy } from "es-toolkit";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

const PARALLEL_RECEIPT_COUNT = 4;

/** An export makes thousands of requests, so one dropped request must not end it. */
const RETRY_OPTIONS = {
  retries: 3,
  delay: milliseconds({ seconds: 1 }),
  shouldRetry: isTransientError,
};

export type ExportSource = {
  fetchSection: (
    input: OperationInput<"exportSection">,
  ) => Promise<OperationOutput<"exportSection">>;
  fetchReceipts: (
    input: OperationInput<"exportReceipts">,
  ) => Promise<OperationOutput<"exportReceipts">>;
  fetchImage: (imagePath: string) => Promise<Uint8Array>;
};

export type ExportProgress = {
  exportedReceiptCount: number;
  totalReceiptCount: number;
};

type ExportOptions = {
  source: ExportSource;
  appendBytes: (bytes: Uint8Array<ArrayBuffer>) => void;
  onProgress: (progress: ExportProgress) => void;
  signal: AbortSignal;
};

type ExportedReceipt = OperationOutput<"exportReceipts">["receipts"][number];

function addFile(
  zip: Zip,
  file: ZipDeflate | ZipPassThrough,
  content: Uint8Array,
): void {
  zip.add(file);
  file.push(content, true);
}

function addJsonFile(zip: Zip, path: string, value: unknown): void {
  addFile(zip, new ZipDeflate(path), strToU8(JSON.stringify(value, null, 2)));
}

async function* fetchPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor: string | null) => Promise<Page>,
  signal: AbortSignal,
): AsyncGenerator<Page> {
  let cursor: string | null = null;
  do {
    const page: Page = await retry(() => fetchPage(cursor), {
      ...RETRY_OPTIONS,
      signal,
    });
    yield page;
    cursor = page.nextCursor;
  } while (cursor !== null);
}

async function addSections(
  zip: Zip,
  { source, signal }: ExportOptions,
): Promise<void> {
  for (const section of exportSectionSchema.options) {
    const records: unknown[] = [];
    for await (const page of fetchPages(
      (cursor) => source.fetchSection({ section, cursor }),
      signal,
    ))
      records.push(...page.records);
    addJsonFile(zip, `${section}.json`, records);
  }
}

/** Returns null for a photo that the server does not deliver although it can be reached. */
async function fetchPhoto(
  imagePath: string,
  { source, signal }: ExportOptions,
): Promise<Uint8Array | null> {
  try {
    return await retry(() => source.fetchImage(imagePath), {
      ...RETRY_OPTIONS,
      signal,
    });
  } catch {
    // A native download reports no status. This request throws when the cause is the connection.
    await source.fetchSection({ section: "profile", cursor: null });
    return null;
  }
}

/** Returns the paths of the photos that are left out. */
async function addReceipt(
  zip: Zip,
  { csvRows, ...receipt }: ExportedReceipt,
  options: ExportOptions,
): Promise<string[]> {
  const directory = `receipts/${receipt.purchasedAt ?? "undated"}_${receipt.id}`;
  addJsonFile(zip, `${directory}/receipt.json`, receipt);
  if (receipt.status === "discarded") return [];
  const missingPaths: string[] = [];
  for (const [index, imagePath] of receipt.imagePaths.entries()) {
    const path = `${directory}/photo-${index + 1}.webp`;
    const photo = await fetchPhoto(imagePath, options);
    if (photo) addFile(zip, new ZipPassThrough(path), photo);
    else missingPaths.push(path);
  }
  return missingPaths;
}

function getPurchaseOrderKey({ purchasedAt, detail }: ExportedReceipt): string {
  return `${purchasedAt ?? "undated"} ${detail?.purchaseTime ?? ""}`;
}

/** Returns the paths of the photos that are left out. */
async function addReceipts(
  zip: Zip,
  options: ExportOptions,
): Promise<string[]> {
  let csvHeader = "";
  const csvParts: { orderKey: string; rows: string }[] = [];
  const missingPaths: string[] = [];
  for await (const page of fetchPages(
    (cursor) => options.source.fetchReceipts({ cursor }),
    options.signal,
  )) {
    csvHeader = page.csvHeader;
    for (const receipts of chunk(page.receipts, PARALLEL_RECEIPT_COUNT)) {
      const results = await Promise.all(
        receipts.map((receipt) => addReceipt(zip, receipt, options)),
      );
      missingPaths.push(...results.flat());
      csvParts.push(
        ...receipts.map((receipt) => ({
          orderKey: getPurchaseOrderKey(receipt),
          rows: receipt.csvRows,
        })),
      );
      options.onProgress({
        exportedReceiptCount: csvParts.length,
        totalReceiptCount: page.totalReceiptCount,
      });
    }
  }
  const csvRows = sortBy(csvParts, ["orderKey"]).map(({ rows }) => rows);
  addFile(
    zip,
    new ZipDeflate("receipt-lines.csv"),
    strToU8(csvHeader + csvRows.join("")),
  );
  return missingPaths;
}

/** Streams a ZIP archive of the user's data to `appendBytes`. Only one page and a few photos are in memory at a time. */
export async function writeExportArchive(
  options: ExportOptions,
): Promise<{ missingPhotoCount: number }> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (options.signal.aborted) return;
    try {
      options.appendBytes(bytes);
    } catch (cause) {
      throw new AppError(
        "deviceStorageFailed",
        "Could not append to the archive",
        { cause },
      );
    }
  });
  await addSections(zip, options);
  const missingPaths = await addReceipts(zip, options);
  if (missingPaths.length > 0)
    addJsonFile(zip, "missing-photos.json", missingPaths);
  zip.end();
  return { missingPhotoCount: missingPaths.length };
}
