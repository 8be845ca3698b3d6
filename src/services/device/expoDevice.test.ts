import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createExpoDevice } from './expoDevice';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('reads the connection again when the app returns to the foreground', () => {
  createExpoDevice();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
