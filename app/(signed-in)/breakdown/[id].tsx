export { BreakdownScreen as default } from "@/components/comparison/breakdown-screen";
