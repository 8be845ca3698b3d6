import { useWindowDimensions } from 'react-native';

const WIDE_SCREEN_MIN_WIDTH = 375;

/** Whether a row with a control must omit its picture to leave the name enough width. Large text narrows a screen. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDE_SCREEN_MIN_WIDTH;
}
