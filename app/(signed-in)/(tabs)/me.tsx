export { MeScreen as default } from "@/components/accounts/me/me-screen";
