import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** Whether horizontal space is scarce: a narrow phone, or a wide one with enlarged text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
