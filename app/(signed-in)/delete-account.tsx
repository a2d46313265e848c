export { DeleteAccountScreen as default } from "@/components/privacy/delete-account-screen";
