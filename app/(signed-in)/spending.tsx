export { SpendingScreen as default } from "@/components/spending/spending-screen";
