import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

/** The access token of Marchante's own account, which receives the subscriptions. */
export const platformAccessToken = defineSecret('MERCADO_PAGO_ACCESS_TOKEN');
export const clientSecret = defineSecret('MERCADO_PAGO_CLIENT_SECRET');
// Point and subscriptions are separate applications in Mercado Pago, and each signs with its own secret.
export const pointWebhookSecret = defineSecret('MERCADO_PAGO_WEBHOOK_SECRET');
export const subscriptionWebhookSecret = defineSecret('MERCADO_PAGO_SUBSCRIPTION_WEBHOOK_SECRET');

const priceSchema = z.coerce.number().int().positive();

const SETTING_SCHEMAS = {
  MERCADO_PAGO_API_URL: z.url(),
  MERCADO_PAGO_AUTHORIZATION_URL: z.url(),
  MERCADO_PAGO_CLIENT_ID: z.string().min(1),
  /** The public address of the `mercadoPagoReturn` function. */
  MERCADO_PAGO_RETURN_URL: z.url(),
  PLAN_BASIC_PRICE_CENTS: priceSchema.default(9900),
  PLAN_PRO_PRICE_CENTS: priceSchema.default(19_900),
};

type SettingName = keyof typeof SETTING_SCHEMAS;

export function readSetting<Name extends SettingName>(name: Name) {
  const result = SETTING_SCHEMAS[name].safeParse(process.env[name]);
  if (!result.success)
    throw new Error(`${name} in functions/.env is missing or invalid: ${process.env[name]}`);
  return result.data as z.output<(typeof SETTING_SCHEMAS)[Name]>;
}
