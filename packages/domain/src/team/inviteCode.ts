import { z } from 'zod';

import { HOUR_MS } from '../core/time';
import type { Invite } from '../shapes/account';

export const INVITE_LIFETIME_MS = 48 * HOUR_MS;

const CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily misread. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const FORMATTED_CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/g;

/** `getRandomIndex` returns a secure random integer in `[0, length)`. */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(getRandomIndex(CODE_ALPHABET.length)),
  ).join('');
}

export const formatInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** WhatsApp copies only whole messages, so `text` can also be the invitation, which ends with the code. */
function normalizeInviteCode(text: string): string {
  const code = text.match(FORMATTED_CODE_PATTERN)?.at(-1) ?? text;
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .max(1000, 'invalid_invite_code')
  .transform(normalizeInviteCode)
  .pipe(z.string().regex(/^[A-Z\d]{8}$/, 'invalid_invite_code'));

export type InviteStatus = 'pending' | 'used' | 'expired';

export function getInviteStatus(
  invite: Pick<Invite, 'usedBy' | 'expiresAtMs'>,
  nowMs: number,
): InviteStatus {
  if (invite.usedBy) return 'used';
  return nowMs < invite.expiresAtMs ? 'pending' : 'expired';
}
