export function useVendorSession(): void {}
