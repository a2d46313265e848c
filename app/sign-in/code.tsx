export { CodeScreen as default } from "@/components/sign-in/code-screen";
