export { BreakdownScreen as default } from "@/components/lists/comparison/breakdown-screen";
