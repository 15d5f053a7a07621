import type { ViewStyle } from 'react-native';

/** iOS ignores the filter, so the opacity alone must read as greyed. */
export const OUTDATED_PHOTO_STYLE: ViewStyle = {
  opacity: 0.6,
  filter: 'grayscale(0.8)',
};
