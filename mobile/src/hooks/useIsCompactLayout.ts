import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_HEIGHT = 700;

/** Whether vertical space is scarce: a short phone, or a tall one with enlarged text. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < REGULAR_LAYOUT_MIN_HEIGHT;
}
