export function useListSync(): void {}
