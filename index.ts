import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { SettingsErrorScreen } from './src/screens/shared/SettingsErrorScreen';
import { createPhoneServices } from './src/services/createPhoneServices';
import { MissingSettingError, readPhoneSettings } from './src/services/readPhoneSettings';
import { createAppRuntime } from './src/store/appRuntime';

function createRootElement(): ReactElement {
  try {
    const runtime = createAppRuntime(createPhoneServices(readPhoneSettings()));
    return createElement(App, { runtime });
  } catch (error) {
    // Uncaught, the error would close a release build without showing its message.
    if (!(error instanceof MissingSettingError)) throw error;
    return createElement(SettingsErrorScreen, { message: error.message });
  }
}

const rootElement = createRootElement();

registerRootComponent(() => rootElement);
