import {
  type AppStoreSigner,
  type ChainOverrides,
  createAppStoreSigner,
  createAppStoreTransaction,
  TEST_BUNDLE_ID,
} from "@/test/support/app-store-signer";

import { createAppStoreVerifier } from "../app-store-verifier";

const INVALID = { code: "purchaseInvalid" };

let signer: AppStoreSigner;

beforeAll(async () => {
  signer = await createAppStoreSigner();
});

function createVerifier({ rootCertificate } = signer) {
  return createAppStoreVerifier({ bundleId: TEST_BUNDLE_ID, rootCertificate });
}

test.each(["Production", "Sandbox"])(
  "a transaction signed in %s is accepted",
  async (environment) => {
    const jws = await signer.sign(createAppStoreTransaction({ environment }));

    expect(await createVerifier().verifyTransaction(jws)).toMatchObject({
      purchaseKey: "2000000001",
      planId: "monthly",
      paidUntil: Date.parse("2027-04-20T11:59:00-03:00"),
    });
  },
);

test.each([
  ["another app", { bundleId: "example.other" }],
  ["an unknown product", { productId: "coins_100" }],
  ["the Xcode environment", { environment: "Xcode" }],
])("a transaction of %s is refused", async (_name, overrides) => {
  const jws = await signer.sign(createAppStoreTransaction(overrides));

  await expect(createVerifier().verifyTransaction(jws)).rejects.toMatchObject(
    INVALID,
  );
});

test("a chain that ends in another root is refused", async () => {
  const otherSigner = await createAppStoreSigner();
  const jws = await otherSigner.sign(createAppStoreTransaction());

  await expect(createVerifier().verifyTransaction(jws)).rejects.toMatchObject(
    INVALID,
  );
});

test.each<[string, ChainOverrides]>([
  ["a leaf without its extension", { leaf: { oid: undefined } }],
  ["an expired leaf", { leaf: { notAfter: new Date("2026-01-01") } }],
  [
    "an intermediate without its extension",
    { intermediate: { oid: undefined } },
  ],
  ["an intermediate that is not a CA", { intermediate: { isCa: false } }],
])("a chain with %s is refused", async (_name, overrides) => {
  const chainSigner = await createAppStoreSigner(overrides);
  const jws = await chainSigner.sign(createAppStoreTransaction());

  await expect(
    createVerifier(chainSigner).verifyTransaction(jws),
  ).rejects.toMatchObject(INVALID);
});

test("a payload changed after signing is refused", async () => {
  const [header, , signature] = (
    await signer.sign(createAppStoreTransaction())
  ).split(".");
  const annual = createAppStoreTransaction({ productId: "premium_annual" });
  const payload = Buffer.from(JSON.stringify(annual)).toString("base64url");

  await expect(
    createVerifier().verifyTransaction(`${header}.${payload}.${signature}`),
  ).rejects.toMatchObject(INVALID);
});

test.each(["", "a.b.c", "e30.e30."])("the text %j is refused", async (jws) => {
  await expect(createVerifier().verifyTransaction(jws)).rejects.toMatchObject(
    INVALID,
  );
});

test("a notification whose transaction has another signer is refused", async () => {
  const otherSigner = await createAppStoreSigner();
  const jws = await signer.sign({
    signedDate: Date.parse("2027-03-20"),
    data: {
      signedTransactionInfo: await otherSigner.sign(
        createAppStoreTransaction(),
      ),
    },
  });

  await expect(createVerifier().verifyNotification(jws)).rejects.toMatchObject(
    INVALID,
  );
});
