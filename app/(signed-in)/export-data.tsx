export { ExportScreen as default } from "@/components/privacy/export-screen";
