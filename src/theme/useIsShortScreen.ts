import { useWindowDimensions } from 'react-native';

const TALL_SCREEN_MIN_HEIGHT = 760;

/** On a short screen layouts tighten, so that a whole keypad or more of the cart stays in view. */
export const useIsShortScreen = () => useWindowDimensions().height < TALL_SCREEN_MIN_HEIGHT;
