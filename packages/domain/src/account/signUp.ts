import { z } from 'zod';

import { emailSchema, nameSchema } from '../core/fieldSchemas';
import { storeProfileDetailsSchema } from '../shapes/account';

/** One IANA name for each of Mexico's sets of clock rules. */
export const MEXICAN_TIMEZONES = {
  central: 'America/Mexico_City',
  southeast: 'America/Cancun',
  pacific: 'America/Mazatlan',
  northwest: 'America/Tijuana',
  northeastBorder: 'America/Matamoros',
  // America/Ciudad_Juarez has the same rules, but is missing from phones with tzdata older than 2022g.
  juarez: 'America/Denver',
} as const;

const TIMEZONE_ALIASES: Record<string, string> = {
  'America/Hermosillo': MEXICAN_TIMEZONES.pacific,
  'America/Ojinaga': MEXICAN_TIMEZONES.northeastBorder,
  'America/Ciudad_Juarez': MEXICAN_TIMEZONES.juarez,
};

/** Returns the entry of MEXICAN_TIMEZONES that matches `phoneTimezone`, or central time. */
export function getDefaultTimezone(phoneTimezone: string): string {
  const timezone = TIMEZONE_ALIASES[phoneTimezone] ?? phoneTimezone;
  return (
    Object.values(MEXICAN_TIMEZONES).find((candidate) => candidate === timezone) ??
    MEXICAN_TIMEZONES.central
  );
}

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required'),
});
export type Credentials = z.output<typeof credentialsSchema>;

export const newCredentialsSchema = credentialsSchema.extend({
  password: z.string().min(8, 'weak_password').max(128, 'too_long'),
});

export const newStoreSchema = storeProfileDetailsSchema
  .pick({ name: true, rfc: true, timezone: true })
  .extend({ ownerName: nameSchema });
export type NewStore = z.output<typeof newStoreSchema>;
