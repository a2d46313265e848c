export { ShoppingScreen as default } from "@/components/lists/shopping/shopping-screen";
