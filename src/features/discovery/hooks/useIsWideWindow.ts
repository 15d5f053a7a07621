import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 380;

/** A narrower window has no room for secondary labels and icons. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
