export { CreditsScreen as default } from "@/components/me/credits-screen";
