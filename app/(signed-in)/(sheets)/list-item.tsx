export { ItemSheet as default } from "@/components/lists/item-sheet";
