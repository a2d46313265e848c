export { EmailScreen as default } from "@/components/accounts/sign-in/email-screen";
