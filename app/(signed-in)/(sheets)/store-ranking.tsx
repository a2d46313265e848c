export { StoreRankingSheet as default } from "@/components/stores/store-ranking-sheet";
