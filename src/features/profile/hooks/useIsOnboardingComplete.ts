// PLACEHOLDER: its owner replaces this file.
export function useIsOnboardingComplete(): boolean {
  return true;
}
