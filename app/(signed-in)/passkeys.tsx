export { PasskeysScreen as default } from "@/components/me/passkeys-screen";
