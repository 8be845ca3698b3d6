import { i18n } from '@/i18n';
import { SettingsErrorScreen } from '@/screens/shared/SettingsErrorScreen';
import { AppRegistry } from 'react-native';

/** Replaces the app with the screen that a phone build shows when it lacks a setting. */
function showSettingsError(message: string): void {
  const rootTag = Object.assign(document.createElement('div'), { id: 'root' });
  document.getElementById('root')?.replaceWith(rootTag);
  AppRegistry.registerComponent('settingsError', () => SettingsErrorScreen);
  AppRegistry.runApplication('settingsError', { rootTag, initialProps: { message } });
}

/** Lets `npm run screenshots` reach what no control of the preview does. */
export function exposePreviewControls(): void {
  Object.assign(window, {
    changePreviewLanguage: (language: string) => i18n.changeLanguage(language),
    showSettingsError,
  });
}
