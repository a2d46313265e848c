export { CodeScreen as default } from "@/components/accounts/sign-in/code-screen";
