// @peculiar/x509 needs this polyfill before it loads.
import "reflect-metadata";

import { X509Certificate } from "node:crypto";

import { AppError } from "@notinha/domain/errors";
import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";

/** Apple's root signs many certificates; these extensions mark the ones that may sign App Store data. */
export const LEAF_EXTENSION_OID = "1.2.840.113635.100.6.11.1";
export const INTERMEDIATE_EXTENSION_OID = "1.2.840.113635.100.6.2.1";

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, "base64")));

/** The header's own root is ignored: only the configured one is trusted. */
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});

const signedDateSchema = z.object({ signedDate: z.number() });

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(certificate: X509Certificate, time: number): boolean {
  return (
    Date.parse(certificate.validFrom) <= time &&
    time <= Date.parse(certificate.validTo)
  );
}

/** Node's certificate class does not expose extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return (
    new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
  );
}

function getSigningCertificate(
  jws: string,
  root: X509Certificate,
): X509Certificate {
  const [leaf, intermediate] = headerSchema.parse(
    decodeProtectedHeader(jws),
  ).x5c;
  const { signedDate } = signedDateSchema.parse(decodeJwt(jws));
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate))
    throw new Error("x5c does not chain to the configured root certificate");
  if (
    !hasExtension(leaf, LEAF_EXTENSION_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)
  )
    throw new Error("x5c lacks an App Store certificate extension");
  const chain = [leaf, intermediate, root];
  if (!chain.every((certificate) => isValidAt(certificate, signedDate)))
    throw new Error(`A certificate is not valid at signedDate ${signedDate}`);
  return leaf;
}

/** Returns the payload of a JWS whose certificate chain ends in `root`. Any failure is `purchaseInvalid`. */
export async function verifyAppleJws<Payload>(
  jws: string,
  root: X509Certificate,
  payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    const { publicKey } = getSigningCertificate(jws, root);
    await compactVerify(jws, publicKey, { algorithms: ["ES256"] });
    return payloadSchema.parse(decodeJwt(jws));
  } catch (cause) {
    throw new AppError("purchaseInvalid", `Invalid App Store JWS: ${cause}`, {
      cause,
    });
  }
}
