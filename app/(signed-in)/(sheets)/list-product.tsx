export { ProductPickerSheet as default } from "@/components/lists/product-picker-sheet";
