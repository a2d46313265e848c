import type { FunctionServices } from "../core/services";

export function isPasskeyConfigured({
  appIdentity,
}: FunctionServices): boolean {
  return (
    appIdentity.appleTeamId !== null ||
    appIdentity.androidCertificateFingerprints.length > 0
  );
}

/** iOS signs the web host as its origin, and Android the hash of the app's signing certificate. */
export function getRelyingParty({ webUrl, appIdentity }: FunctionServices): {
  id: string;
  origins: string[];
} {
  const id = new URL(webUrl).hostname;
  const androidOrigins = appIdentity.androidCertificateFingerprints.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`,
  );
  return { id, origins: [`https://${id}`, ...androidOrigins] };
}
