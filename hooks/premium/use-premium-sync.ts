export function usePremiumSync(): void {}
