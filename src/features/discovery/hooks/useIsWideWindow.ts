import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 380;

/** A narrower window, or one with enlarged text, has no room for secondary labels and icons. */
export function useIsWideWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_WIDTH;
}
