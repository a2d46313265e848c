import { AppError } from "@notinha/domain/errors";
import {
  GoogleSignin,
  isSuccessResponse,
} from "@react-native-google-signin/google-signin";
import { Platform } from "react-native";

import type { AccountServices } from "./types";

async function requestGoogleIdToken(): Promise<string | null> {
  try {
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (!isSuccessResponse(response)) return null;
    // Firebase keeps the session. Google's own would sign the phone's next user in without asking.
    await GoogleSignin.signOut();
    if (!response.data.idToken) throw new Error("Google returned no idToken");
    return response.data.idToken;
  } catch (cause) {
    throw new AppError("providerFailed", "Google sign-in failed", { cause });
  }
}

export function createGoogleSignIn(): AccountServices["requestGoogleIdToken"] {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === "ios" && !iosClientId)) return null;
  GoogleSignin.configure({ webClientId, iosClientId });
  return requestGoogleIdToken;
}
