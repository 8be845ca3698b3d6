import { App } from '@/App';
import type { Services } from '@/services/types';
import { createAppRuntime } from '@/store/appRuntime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { FakeBilling, payFakeCheckout } from './billing/FakeBilling';
import { getEmulatorSettings } from './emulatorSettings';
import { getPortsBesideMetro } from './ports';

// The emulators run on the machine that serves this bundle.
const isBrowser = Platform.OS === 'web';
const metroUrl = new URL(
  `http://${isBrowser ? window.location.host : Constants.expoConfig?.hostUri}`,
);
const settings = getEmulatorSettings(metroUrl.hostname, getPortsBesideMetro(Number(metroUrl.port)));

/* eslint-disable @typescript-eslint/no-require-imports -- Each set of services throws on the other platform when imported. */
const platformServices = isBrowser
  ? (
      require('./browser/createBrowserServices') as typeof import('./browser/createBrowserServices')
    ).createBrowserServices(settings)
  : (
      require('@/services/createPhoneServices') as typeof import('@/services/createPhoneServices')
    ).createPhoneServices(settings);

// A purchase is controlled from the JavaScript console, such as with `fakeBilling.delayMs = 5000`.
const fakeBilling = new FakeBilling((url) => payFakeCheckout(url, metroUrl.hostname));
Object.assign(globalThis, { fakeBilling });

const services: Services = { ...platformServices, createBilling: fakeBilling.createService };
const runtime = createAppRuntime(services);

registerRootComponent(() => createElement(App, { runtime }));
