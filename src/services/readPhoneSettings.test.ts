import { readPhoneSettings } from './readPhoneSettings';

test('names the setting that is missing', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
  });

  expect(readPhoneSettings).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set');
});
