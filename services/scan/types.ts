export type ScanServices = object;
