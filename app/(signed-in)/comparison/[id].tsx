export { ComparisonScreen as default } from "@/components/lists/comparison/comparison-screen";
