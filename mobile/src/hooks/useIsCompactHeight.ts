import { useWindowDimensions } from 'react-native';

/** In points at the default font size. An iPhone SE, at 667, is compact. */
const MIN_REGULAR_HEIGHT = 700;

/** True when a short screen or large text leaves no room for decoration. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
