export { SignInScreen as default } from "@/components/sign-in/sign-in-screen";
