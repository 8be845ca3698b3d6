export const CLIENT_ID = '1000000000000001';
export const CLIENT_SECRET = 'fake-client-secret';
export const POINT_WEBHOOK_SECRET = 'fake-point-webhook-secret';
export const SUBSCRIPTION_WEBHOOK_SECRET = 'fake-subscription-webhook-secret';
export const PLATFORM_ACCESS_TOKEN = 'fake-platform-token';

/** Every account has both. The first accepts orders at once; the second starts in STANDALONE mode. */
export const TERMINAL_IDS: [string, string] = [
  'NEWLAND_N950__N950NCB801293324',
  'PAX_A910__SMARTPOS1495357742',
];
