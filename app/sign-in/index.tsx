export { SignInScreen as default } from "@/components/accounts/sign-in/sign-in-screen";
