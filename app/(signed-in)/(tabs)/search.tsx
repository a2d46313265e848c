export { SearchScreen as default } from "@/components/prices/search/search-screen";
