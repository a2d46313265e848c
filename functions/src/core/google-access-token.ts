import { once } from "es-toolkit";

export type GetAccessToken = () => Promise<string>;

/** Returns OAuth 2 tokens of the functions' service account for `scope`, cached until they expire. */
export function createAccessTokenProvider(scope: string): GetAccessToken {
  const getClient = once(async () => {
    const { GoogleAuth } = await import("google-auth-library");
    return new GoogleAuth({ scopes: scope });
  });
  return async function getAccessToken() {
    const token = await (await getClient()).getAccessToken();
    if (!token) throw new Error(`No access token for scope ${scope}`);
    return token;
  };
}
