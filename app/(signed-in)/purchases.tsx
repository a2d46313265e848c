export { PurchasesScreen as default } from "@/components/purchases/purchases-screen";
