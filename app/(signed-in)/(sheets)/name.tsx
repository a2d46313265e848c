export { NameSheet as default } from "@/components/me/name-sheet";
