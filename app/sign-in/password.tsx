export { PasswordScreen as default } from "@/components/sign-in/password-screen";
