import type { ReceiptSample } from "../samples/receipt-samples";
import type { Switches } from "../switches";

/** A custom token in this cookie signs the next page load in, before the first render. */
export const SIGN_IN_COOKIE = "notinhaSignInToken";

/** The element that opens the dev panel, which screenshots hide. */
export const PANEL_BUTTON_ID = "dev-panel-button";

type TestHooks = {
  setSwitches: (changes: Partial<Switches>) => void;
  setReceiptSample: (sample: ReceiptSample) => void;
  navigate: (path: string) => void;
};

declare global {
  interface Window {
    /** Set when the preview is about to render. */
    notinha?: TestHooks;
  }
}
