export { EmailScreen as default } from "@/components/sign-in/email-screen";
