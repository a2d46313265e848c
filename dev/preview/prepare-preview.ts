import "./preview.css";

import regularFont from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import mediumFont from "@fontsource/inter/files/inter-latin-500-normal.woff2";
import semiboldFont from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import boldFont from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import extraBoldFont from "@fontsource/inter/files/inter-latin-800-normal.woff2";
import { router } from "expo-router";
import { type Auth, signInWithCustomToken } from "firebase/auth";

import { devStore } from "../dev-store";
import { receiptSampleAtom } from "../samples/sample-state";
import { getSwitches, setSwitches } from "../switches";
import { simulateFontScale } from "./simulate-font-scale";
import { SIGN_IN_COOKIE } from "./test-hooks";

const FONTS_BY_WEIGHT = {
  400: regularFont,
  500: mediumFont,
  600: semiboldFont,
  700: boldFont,
  800: extraBoldFont,
};

const STATUS_BAR_HTML = `<div class="status-bar" aria-hidden="true">
  <span>9:41</span>
  <svg width="56" height="12" fill="currentColor">
    <rect y="8" width="3" height="4" rx="1" /><rect x="5" y="6" width="3" height="6" rx="1" />
    <rect x="10" y="3" width="3" height="9" rx="1" /><rect x="15" width="3" height="12" rx="1" />
    <rect x="28" width="24" height="12" rx="4" /><rect x="53" y="4" width="2" height="4" rx="1" />
  </svg>
</div>`;

/** Registers Inter under a name from react-native-web's system font stack, as the nearest free font to the phones' own. */
async function loadSystemFont(): Promise<void> {
  await Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(async ([weight, uri]) => {
      const font = new FontFace("Segoe UI", `url("${uri}")`, { weight });
      document.fonts.add(await font.load());
    }),
  );
}

/**
 * In a browser, react-native-svg passes `transform-origin` to the DOM under its CSS name, and React
 * logs an error for it. The progress ring triggers this, and it draws correctly.
 */
function ignoreSvgOriginError(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.includes("transform-origin")) logError(...values);
  };
}

async function signInFromCookie(auth: Auth): Promise<void> {
  const token = document.cookie.match(`${SIGN_IN_COOKIE}=([^;]+)`)?.[1];
  if (!token) return;
  document.cookie = `${SIGN_IN_COOKIE}=; path=/; max-age=0`;
  await signInWithCustomToken(auth, token);
}

/** Makes the page resemble a phone, and connects it to the browser tests. */
export async function preparePreview(auth: Auth): Promise<void> {
  document.body.insertAdjacentHTML("beforeend", STATUS_BAR_HTML.repeat(2));
  ignoreSvgOriginError();
  simulateFontScale(getSwitches().fontScale);
  await Promise.all([loadSystemFont(), signInFromCookie(auth)]);
  window.notinha = {
    setSwitches,
    setReceiptSample: (sample) => devStore.set(receiptSampleAtom, sample),
    navigate: router.push,
  };
}
