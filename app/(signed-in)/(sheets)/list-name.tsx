export { ListNameSheet as default } from "@/components/lists/list-name-sheet";
