import { APP_RETURN_URL } from '@marchante/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { BrowserService } from './types';

export const expoBrowser: BrowserService = {
  async openSession(url) {
    await openAuthSessionAsync(url, APP_RETURN_URL);
  },
};
