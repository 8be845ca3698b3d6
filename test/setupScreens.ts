import { configure } from '@testing-library/react-native';

import { loadWithoutBuffer } from './loadWithoutBuffer';
import { waitIfNearMidnight } from './waitIfNearMidnight';

// With a cold cache, the first test of a file also transforms the modules that load lazily.
jest.setTimeout(90_000);
configure({ asyncUtilTimeout: 10_000 });
beforeEach(waitIfNearMidnight);

loadWithoutBuffer(() => require('@exodus/bytes/encoding-lite.js'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));

// FlashList measures native views, which Jest does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
