export { NewPasswordScreen as default } from "@/components/accounts/sign-in/new-password-screen";
