export { PasswordScreen as default } from "@/components/accounts/sign-in/password-screen";
