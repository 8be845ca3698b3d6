import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TALL_SCREEN_MIN_HEIGHT = 740;

/** Whether a layout must tighten to keep its controls in view. The window's height includes the system bars. */
export function useIsShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < TALL_SCREEN_MIN_HEIGHT;
}
