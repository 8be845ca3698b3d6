import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/services/createPhoneServices';
import { readPhoneSettings } from './src/services/readPhoneSettings';

const services = createPhoneServices(readPhoneSettings());

registerRootComponent(() => createElement(App, { services }));
