export { SignInLayout as default } from "@/components/sign-in/sign-in-layout";

export const unstable_settings = { anchor: "index" };
