export { AddToListSheet as default } from "@/components/lists/add-to-list-sheet";
