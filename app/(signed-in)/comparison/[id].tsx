export { ComparisonScreen as default } from "@/components/comparison/comparison-screen";
