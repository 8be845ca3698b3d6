import type { PhoneSettings } from './createPhoneServices';

export class MissingSettingError extends Error {}

function requireSetting(name: string, value: string | undefined): string {
  if (!value)
    throw new MissingSettingError(
      `${name} is not set. Copy .env.example to .env, fill it in and build again.`,
    );
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time, so the names are spelled out. */
export function readPhoneSettings(): PhoneSettings {
  const options = {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
  return {
    firebase: { options },
    storefrontBaseUrl: requireSetting(
      'EXPO_PUBLIC_STOREFRONT_URL',
      process.env.EXPO_PUBLIC_STOREFRONT_URL,
    ),
    legalUrls: {
      privacyNotice: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
      terms: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
    },
  };
}
