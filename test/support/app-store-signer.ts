import "reflect-metadata";

import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from "@notinha/functions/premium/apple-jws";
import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from "@peculiar/x509";
import { SignJWT } from "jose";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DER_NULL = new Uint8Array([0x05, 0x00]);

type Authority = { certificate: X509Certificate; keys: CryptoKeyPair };

type CertificateOptions = { isCa: boolean; oid?: string; notAfter?: Date };

export type ChainOverrides = {
  intermediate?: Partial<CertificateOptions>;
  leaf?: Partial<CertificateOptions>;
};

export type AppStoreSigner = {
  rootCertificate: string;
  sign: (payload: Record<string, unknown>) => Promise<string>;
};

async function issueCertificate(
  name: string,
  issuer: Authority | null,
  { isCa, oid, notAfter = new Date("2040-01-01") }: CertificateOptions,
): Promise<Authority> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, [
    "sign",
    "verify",
  ]);
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date("2020-01-01"),
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

/** Generates a certificate chain in the shape of Apple's, and signs payloads with it. */
export async function createAppStoreSigner(
  overrides: ChainOverrides = {},
): Promise<AppStoreSigner> {
  const root = await issueCertificate("Test Root", null, { isCa: true });
  const intermediate = await issueCertificate("Test Intermediate", root, {
    isCa: true,
    oid: INTERMEDIATE_EXTENSION_OID,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate("Test Leaf", intermediate, {
    isCa: false,
    oid: LEAF_EXTENSION_OID,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString("base64"),
  );
  return {
    rootCertificate: root.certificate.toString("pem"),
    sign: (payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.keys.privateKey),
  };
}

export const TEST_BUNDLE_ID = "example.notinha";

/** A monthly purchase made on 20 March 2027. */
export function createAppStoreTransaction(
  overrides: Record<string, unknown> = {},
): Record<string, unknown> {
  const purchaseDate = Date.parse("2027-03-20T11:59:00-03:00");
  return {
    bundleId: TEST_BUNDLE_ID,
    environment: "Production",
    originalTransactionId: "2000000001",
    productId: "premium_monthly",
    purchaseDate,
    signedDate: purchaseDate,
    expiresDate: Date.parse("2027-04-20T11:59:00-03:00"),
    ...overrides,
  };
}
