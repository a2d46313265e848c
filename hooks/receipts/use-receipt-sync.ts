export function useReceiptSync(): void {}
