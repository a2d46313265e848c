export { NewPasswordScreen as default } from "@/components/sign-in/new-password-screen";
