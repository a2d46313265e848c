export { SignInLayout as default } from "@/components/accounts/sign-in/sign-in-layout";

export const unstable_settings = { anchor: "index" };
