export { SignedInLayout as default } from "@/components/shell/signed-in-layout";

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };
