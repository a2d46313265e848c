export { ListsScreen as default } from "@/components/lists/lists-screen";
