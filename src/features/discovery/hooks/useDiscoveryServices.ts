// PLACEHOLDER: its owner replaces this file.
export function useDiscoveryServices(): void {}
