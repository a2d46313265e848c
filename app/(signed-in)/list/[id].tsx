export { ListDetailScreen as default } from "@/components/lists/list-detail-screen";
