export { PasskeysScreen as default } from "@/components/accounts/me/passkeys-screen";
