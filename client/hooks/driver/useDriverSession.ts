export function useDriverSession(): void {}
