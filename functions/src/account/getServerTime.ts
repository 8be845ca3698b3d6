import { defineCallable } from '../shared/defineCallable';

export const getServerTime = defineCallable('getServerTime', async () => ({
  timestampMs: Date.now(),
}));
