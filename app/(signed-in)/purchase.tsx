export { PurchaseScreen as default } from "@/components/purchases/purchase-screen";
