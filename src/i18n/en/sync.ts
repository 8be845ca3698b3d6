import type { sync as spanish } from '../es/sync';

export const sync: typeof spanish = {
  unknownItem: 'Change',
  retryAll: 'Retry all',
  includesOpening: 'With the register opening',
  attempts_one: '{{count}}\u00A0attempt',
  attempts_other: '{{count}}\u00A0attempts',
  offlineMessage:
    'Keep selling. Everything is saved here and uploads by itself when the signal returns.',
  incompleteCopy:
    'This phone still has data to download. Keep it connected until it says "Up to date".',
  wrongClock:
    "The phone's clock is wrong. Your sales carry the right time; turn on automatic time in the phone's settings.",
  impossibleDate:
    "The phone's date does not look right. Correct it or find a signal; until then your sales carry an estimated time.",
  unreadable_one:
    '{{count}} saved change cannot be read. It stays on the phone: do not uninstall the app, and compare your last close with your receipts.',
  unreadable_other:
    '{{count}} saved changes cannot be read. They stay on the phone: do not uninstall the app, and compare your last close with your receipts.',
  otherMembers_one: 'This phone holds {{count}} change by another member.',
  otherMembers_other: 'This phone holds {{count}} changes by other members.',
  unregistered: {
    title: 'Register this phone again',
    message: 'The store does not recognize it. Your changes are safe, and upload next.',
    action: 'Register and retry',
  },
  empty: {
    noUploadsTitle: 'Nothing to upload',
    title: 'Everything is up to date',
    message: 'What you do with no signal appears here until it uploads.',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message:
      '"{{name}}" was not applied, and will be deleted from this phone. This cannot be undone.',
  },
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
