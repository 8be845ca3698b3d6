import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortScreen } from './useIsShortScreen';

jest.mock('react-native', () => ({ useWindowDimensions: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: jest.fn() }));

test.each([
  { height: 780, top: 32, bottom: 48, expected: true },
  { height: 844, top: 47, bottom: 34, expected: false },
])(
  'is $expected for a $height dp window with insets of $top and $bottom',
  ({ height, top, bottom, expected }) => {
    useWindowDimensions.mockReturnValue({ height });
    useSafeAreaInsets.mockReturnValue({ top, bottom });

    expect(useIsShortScreen()).toBe(expected);
  },
);
