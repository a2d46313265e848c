export { ScanScreen as default } from "@/components/receipts/scan/scan-screen";
