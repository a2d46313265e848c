export { CreditsScreen as default } from "@/components/accounts/me/credits-screen";
