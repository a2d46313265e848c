import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { emailSchema } from "@notinha/domain/accounts/sign-in-code";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import {
  formatImportReport,
  type ImportReport,
} from "../src/imports/import-report";
import { mergeLooseGoods } from "../src/moderation/merge-loose-goods";
import { setModeratorRole } from "../src/moderation/role";
import { rebuildPriceIndex } from "../src/prices/rebuild-index";
import { importCatalog } from "../src/products/catalog-entries";
import { rebuildSearchIndex } from "../src/products/rebuild-catalog";
import {
  importCepPrefixes,
  importNeighborhoods,
} from "../src/stores/import-centers";
import { importStores } from "../src/stores/import-stores";
import { rebuildStoreCells } from "../src/stores/rebuild-store-cells";

const USAGE = `Usage: npm run operator -- --project PROJECT_ID COMMAND

  grant-moderator EMAIL       Gives an account the moderator role
  revoke-moderator EMAIL      Takes the role away
  import-catalog FILE         Names barcodes from the columns gtin, name, brand and quantity
  import-neighborhoods FILE   Imports neighbourhood centres from a CSV or TSV file
  import-cep-prefixes FILE    Imports CEP prefix centres from a CSV or TSV file
  import-stores FILE          Imports supermarkets from OpenStreetMap GeoJSON
  rebuild-price-index         Derives the price index again from the observations
  rebuild-search-index        Reads the products again with the present vocabulary, and merges equal loose goods
  rebuild-store-cells         Writes the map's cells again from the stores`;

function parseEmail(text: string | undefined): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new Error(`EMAIL must be an e-mail address.\n\n${USAGE}`);
  return email;
}

/** A skipped row makes the command exit with 1, after the other rows are imported. */
async function runImport(
  filePath: string | undefined,
  importFile: (bytes: Buffer) => Promise<ImportReport>,
): Promise<string> {
  if (!filePath) throw new Error(`FILE is missing.\n\n${USAGE}`);
  const report = await importFile(await readFile(filePath));
  if (report.rowErrors.length > 0) process.exitCode = 1;
  return formatImportReport(report);
}

/** Runs the command against the default Firebase app, and returns its report. */
async function runCommand([name, argument]: string[]): Promise<string> {
  const firestore = getFirestore();
  const services = { firestore, clock: { getTime: Date.now } };
  switch (name) {
    case "grant-moderator":
      await setModeratorRole(getAuth(), parseEmail(argument), true);
      return "Granted. The role applies from the account's next sign-in.";
    case "revoke-moderator":
      await setModeratorRole(getAuth(), parseEmail(argument), false);
      return "Revoked, with immediate effect.";
    case "import-catalog":
      return runImport(argument, (bytes) => importCatalog(firestore, bytes));
    case "import-neighborhoods":
      return runImport(argument, (bytes) =>
        importNeighborhoods(firestore, bytes),
      );
    case "import-cep-prefixes":
      return runImport(argument, (bytes) =>
        importCepPrefixes(firestore, bytes),
      );
    case "import-stores":
      return runImport(argument, (bytes) => importStores(services, bytes));
    case "rebuild-price-index":
      await rebuildPriceIndex(services);
      return "Rebuilt the price index.";
    case "rebuild-search-index": {
      const productCount = await rebuildSearchIndex(services);
      const duplicateCount = await mergeLooseGoods(services);
      return `Indexed ${productCount} products, and merged ${duplicateCount} duplicates of loose goods.`;
    }
    case "rebuild-store-cells":
      return `Listed ${await rebuildStoreCells(firestore)} stores.`;
    default:
      throw new Error(USAGE);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: "string" } },
    allowPositionals: true,
  });
  if (!values.project) throw new Error(USAGE);
  const app = initializeApp({ projectId: values.project });
  try {
    console.log(await runCommand(positionals));
  } finally {
    await deleteApp(app);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
