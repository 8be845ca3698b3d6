import { z } from 'zod';

import { parseMoney, parseQuantity } from './numberText';
import { normalizePhoneNumber } from './phoneNumber';
import { MAX_PRICE_CENTS, MAX_QUANTITY_MILLI } from './units';

// Forms and the server share these schemas. Each issue message is an ErrorCode that the app translates.

export const idSchema = z.uuid();
/** A Firebase Auth user id. */
export const memberIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const timestampSchema = z.int().min(0).max(8_000_000_000_000);

export const nameSchema = z.string().trim().min(1, 'required').max(120, 'too_long');
export const noteSchema = z.string().trim().max(300, 'too_long');
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('invalid_email').max(254, 'too_long'));
export const zipSchema = z
  .string()
  .trim()
  .regex(/^\d{5}$/, 'invalid_zip');

export const rfcSchema = z
  .string()
  .transform((text) => text.normalize('NFC').replace(/[\s-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .regex(
        /^[A-ZÑ&]{3,4}\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])[A-Z\d]{2}[\dA]$/,
        'invalid_rfc',
      ),
  );

function createParsingSchema<Value>(parse: (text: string) => Value | undefined, errorCode: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: text.trim() ? errorCode : 'required' });
    return z.NEVER;
  });
}

export const phoneNumberSchema = createParsingSchema(normalizePhoneNumber, 'invalid_phone_number');

/** Typed pesos, zero or more, to Cents. */
export const moneyTextSchema = createParsingSchema(parseMoney, 'invalid_amount')
  .refine((cents) => cents >= 0, 'negative_number')
  .refine((cents) => cents <= MAX_PRICE_CENTS, 'amount_too_large');

/** A typed quantity of either sign to Milli. */
const signedQuantityTextSchema = createParsingSchema(parseQuantity, 'invalid_quantity').refine(
  (milli) => Math.abs(milli) <= MAX_QUANTITY_MILLI,
  'quantity_too_large',
);

export const quantityTextSchema = signedQuantityTextSchema.refine(
  (milli) => milli >= 0,
  'negative_number',
);

/** Makes a text field optional: blank text and null become null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}
