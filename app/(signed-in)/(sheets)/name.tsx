export { NameSheet as default } from "@/components/accounts/me/name-sheet";
