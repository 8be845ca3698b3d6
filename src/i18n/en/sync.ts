import type { sync as spanish } from '../es/sync';

export const sync: typeof spanish = {
  unknownItem: 'Change',
  badge: {
    synced: 'Up to date',
    offline: 'No signal',
    offlineQueued: 'No signal · {{count}} to upload',
    uploading: 'Uploading {{count}}',
    downloading: 'Downloading',
    failed: '{{count}} failed',
    attention: 'Check sync',
  },
};
